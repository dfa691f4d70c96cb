import type { Background } from '@/domain/printing/background';
import { ok, type Result } from '@/domain/problem';
import type { NumberedRecord } from '@/domain/records/record';
import { inTurn, keepFigures } from '@/i18n/order';

import { isPresent } from '../layout/boxes';
import { inOwnOrder, inPrintLocale, type PrintContext } from '../print-context';
import { listedValues } from './challan-words';
import { packsAndShelf, withUnit, type LineWords } from './line-words';
import { checkLength, lotRows } from './lot-rows';
import { recordWords, signerLabel, type Fact } from './wording';

/** A record as a message for a chat app. */
export function recordText(
  record: NumberedRecord,
  background: Background,
  context: PrintContext,
): Result<string> {
  const printable = checkLength(record, background);
  return printable.ok ? ok(inPrintLocale(context, () => message(record, background, context))) : printable;
}

function message(record: NumberedRecord, background: Background, context: PrintContext): string {
  const { t, sample } = context;
  const words = recordWords(record, {}, background, context);
  const own = (value: string): string => inOwnOrder(value, context);
  const say = ({ label, value }: Fact): string => `${label}: ${own(value)}`;
  const issuer = record.issuedBy
    ? { label: signerLabel(record.kind, 'issuer', t), value: record.issuedBy }
    : null;
  const notesOf = (line: LineWords): string[] => [
    packsAndShelf(line, t),
    line.againstBook,
    inTurn(listedValues(line.values).map(say)),
    line.notStock,
    ...line.notes,
    ...lotRows(line, { size: 1 }, Infinity, t).map((row) => inTurn(row)),
  ];
  const lines = words.lines.flatMap((line) => [
    `${line.position}. ${own(line.name)}${line.sku && ` (${own(line.sku)})`}: ${own(withUnit(line))}`,
    ...notesOf(line)
      .filter(Boolean)
      .map((note) => `    ${note}`),
  ]);
  const paragraphs = [
    sample ? [t('printing.paper.sample')] : [],
    [
      words.business.name,
      ...(record.taxLayout ? words.business.details : []),
      `${words.title} ${own(words.number)}`,
      words.when,
      words.terms,
    ].filter(Boolean),
    ...words.notices.map((notice) => [notice.title, ...notice.facts.map(say)]),
    [
      ...words.parties.flatMap((party) => [
        say(party),
        ...party.details.flatMap((detail) => detail.split('\n')).map(own),
      ]),
      ...[words.vehicle, ...words.facts, ...words.weights, issuer].filter(isPresent).map(say),
    ],
    lines,
    [
      ...words.totals.map(({ label, sums }) => inTurn([label, ...sums.map(withUnit)])),
      ...[...words.values, words.check].filter(isPresent).map(say),
    ],
  ];
  const whole = paragraphs
    .filter((paragraph) => paragraph.length > 0)
    .map((paragraph) => paragraph.map(keepFigures).join('\n'))
    .join('\n\n');
  // A search of the chat for "5 pcs" would miss a space that does not break.
  return whole.replaceAll('\u00a0', ' ');
}
