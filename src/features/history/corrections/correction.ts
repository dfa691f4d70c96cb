import type { RecordHead } from '@/data/records/records';

/** What each dialog that corrects a record is given. */
export interface CorrectionProps {
  head: RecordHead;
  onClose(): void;
}
