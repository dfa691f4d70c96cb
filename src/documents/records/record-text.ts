import type { StoreDocument } from '@/domain/document';
import { formatNumber } from '@/i18n/format';

import { isPresent } from '../layout/boxes';
import type { PrintContext } from '../print-context';
import { recordWords, signerLabel, type Fact } from './wording';

/** A record as a message for a chat app. */
export function recordText(record: StoreDocument, { t, sample }: PrintContext): string {
  const words = recordWords(record, {}, t);
  const say = ({ label, value }: Fact): string => `${label}: ${value}`;
  const issuer = record.issuedBy
    ? { label: signerLabel(record.kind, 'issuer', t), value: record.issuedBy }
    : null;
  const lines = words.lines.flatMap(({ name, sku, amount, unit, remark, counted }, index) => [
    `${formatNumber(index + 1)}. ${name} (${sku}): ${amount} ${unit}`,
    ...[remark, counted && t('printing.paper.againstBook', counted)]
      .filter(Boolean)
      .map((note) => `    ${note}`),
  ]);
  const paragraphs = [
    sample ? [t('printing.paper.sample')] : [],
    [words.business.name, `${words.title} ${words.number}`, words.when],
    ...words.notices.map((notice) => [notice.title, ...notice.facts.map(say)]),
    [
      ...(words.party ? [say(words.party), ...words.party.details] : []),
      ...[words.vehicle, ...words.facts, issuer].filter(isPresent).map(say),
    ],
    lines,
    [words.total, ...(words.check ? [say(words.check)] : [])],
  ];
  return paragraphs
    .filter((paragraph) => paragraph.length > 0)
    .map((paragraph) => paragraph.join('\n'))
    .join('\n\n');
}
