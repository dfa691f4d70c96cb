import type { LedgerRow } from '@/data/reports/item-ledger';
import { recordName } from '@/i18n/record-words';
import { t } from '@/i18n/t';

/** Why a movement was posted: the record that made a count correct itself, if one did, and the reason as typed. */
export function movementReasons({
  cause,
  reason,
}: Pick<LedgerRow, 'cause' | 'reason'>): [string | null, string] {
  return [cause && t(`history.movement.cause.${cause.by}`, { record: recordName(cause) }), reason];
}
