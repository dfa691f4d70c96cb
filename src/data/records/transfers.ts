import type { Result } from '@/domain/problem';
import type { RecordLink } from '@/domain/records/record';

import { recordCrossing, type RecordValues } from './crossing';
import type { Tx } from '../books/books';

export function transferStock(tx: Tx, values: RecordValues): Promise<Result<RecordLink>> {
  return recordCrossing(tx, 'transfer', values);
}
