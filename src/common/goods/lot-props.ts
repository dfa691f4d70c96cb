import type { Day } from '@/domain/day';
import type { LotValues, Tracked } from '@/domain/items/lots';
import type { Problem } from '@/domain/problem';
import type { LineLot } from '@/domain/records/record';

export type OfferedLot = Omit<LineLot, 'id'>;

export interface LotProps {
  item: Tracked & { name: string };
  value: readonly LotValues[];
  onChange(lots: LotValues[]): void;
  /** Those that name a lot mark its field. */
  problems?: readonly Problem[];
  /** What goods that go out can be chosen from, in the order in which they would be picked. */
  available?: readonly OfferedLot[];
  /** What goes out as things stand, chosen or not. */
  picked?: readonly OfferedLot[] | null;
  /** A lot that has expired by this day is taken only once that is confirmed. */
  day?: Day;
  /** The goods are being thrown away or were lost, so nobody need confirm that expired ones may go. */
  expiredOk?: boolean;
}

/** Changes the lots as they are at this instant, which may hold a scan that has not been drawn yet. */
export type LotUpdate = (change: (lots: readonly LotValues[]) => LotValues[]) => void;
