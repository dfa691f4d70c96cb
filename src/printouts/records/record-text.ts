import type { NumberedRecord } from '@/domain/records/record';
import { formatNumber } from '@/i18n/format';

import { isPresent } from '../layout/boxes';
import { inOwnOrder, inPrintLocale, type PrintContext } from '../print-context';
import { recordWords, signerLabel, type Fact } from './wording';

/** A record as a message for a chat app. */
export function recordText(record: NumberedRecord, context: PrintContext): string {
  return inPrintLocale(context, () => message(record, context));
}

function message(record: NumberedRecord, context: PrintContext): string {
  const { t, sample } = context;
  const words = recordWords(record, {}, context);
  const own = (value: string): string => inOwnOrder(value, context);
  const say = ({ label, value }: Fact): string => `${label}: ${own(value)}`;
  const issuer = record.issuedBy
    ? { label: signerLabel(record.kind, 'issuer', t), value: record.issuedBy }
    : null;
  const lines = words.lines.flatMap(({ name, sku, amount, unit, remark, againstBook }, index) => [
    `${formatNumber(index + 1)}. ${own(name)} (${own(sku)}): ${amount} ${unit}`,
    ...[remark, againstBook].filter(Boolean).map((note) => `    ${note}`),
  ]);
  const paragraphs = [
    sample ? [t('printing.paper.sample')] : [],
    [words.business.name, `${words.title} ${own(words.number)}`, words.when],
    ...words.notices.map((notice) => [notice.title, ...notice.facts.map(say)]),
    [
      ...(words.party ? [say(words.party), ...words.party.details.map(own)] : []),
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
