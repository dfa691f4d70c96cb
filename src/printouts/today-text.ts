import { dayOf } from '@/domain/day';
import type { DayRecord, DaySummary, NamedAmount, Some } from '@/domain/gate/day-summary';
import { NO_DUE_DATE } from '@/domain/records/record';
import { checkCode } from '@/domain/records/seal';
import { inOneLine, isolated } from '@/i18n/bidi';
import { formatChange, formatDateTime, formatDay, formatNumber, formatQuantity } from '@/i18n/format';
import { describeDue, recordName, undoneLabel } from '@/i18n/record-words';
import { t } from '@/i18n/t';
import { describeVehicle } from '@/i18n/wording';

type Heading = 'passes' | 'transfers' | 'deliveries' | 'adjustments' | 'overdue' | 'low';

function listed<Row>({ rows, total }: Some<Row>, say: (row: Row) => string[]): string[] {
  const more = total - rows.length;
  return [...rows.flatMap(say), ...(more > 0 ? [t('gate.andMore', { more })] : [])];
}

function section<Row>(heading: Heading, some: Some<Row>, say: (row: Row) => string[]): string[] {
  if (some.total === 0 && heading !== 'passes') return [];
  return [`${t(`gate.today.${heading}`)}: ${formatNumber(some.total)}`, ...listed(some, say)];
}

function amount({ name, quantity, unit }: NamedAmount, format = formatQuantity): string {
  return `${isolated(name)}: ${isolated(`${format(quantity)} ${unit}`)}`;
}

/** The day as a message for a chat app. Its last word is the check code, so that it is easy to copy. */
export function todayText(day: DaySummary): string {
  const record = (entry: DayRecord, format = formatQuantity): string[] => [
    `• ${inOneLine(
      recordName(entry),
      entry.parent && recordName(entry.parent),
      entry.status === 'cancelled' && undoneLabel(entry.kind),
      entry.day < dayOf(day.now) && formatDay(entry.day),
      entry.partyName,
      entry.toStoreName && `${t('printing.paper.toStore')}: ${entry.toStoreName}`,
      describeVehicle(entry.vehicleNo),
      entry.reason,
      entry.dueNow === NO_DUE_DATE ? t('common.kind.returnable') : entry.dueNow && describeDue(entry.dueNow),
      entry.leftAt !== null && t('gate.left'),
    )}`,
    ...listed(entry.goods, (line) => [amount(line, format)]).map((line) => `    ${line}`),
  ];
  return [
    day.sample ? [t('printing.paper.sample')] : [],
    [day.business, formatDateTime(day.now)],
    section('passes', day.passes, (entry) => record(entry)),
    section('transfers', day.transfers, (entry) => record(entry)),
    section('deliveries', day.deliveries, (entry) => record(entry)),
    section('adjustments', day.adjustments, (entry) => record(entry, formatChange)),
    section('overdue', day.overdue, (entry) => record(entry)),
    section('low', day.low, (item) => [`• ${amount(item)}`]),
    day.seal ? [`${t('gate.today.code')}: ${isolated(checkCode(day.seal))}`] : [],
  ]
    .filter((paragraph) => paragraph.length > 0)
    .map((paragraph) => paragraph.join('\n'))
    .join('\n\n');
}
