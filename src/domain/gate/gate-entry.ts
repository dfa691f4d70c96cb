import { TEXT_LIMITS } from '../limits';
import { atField, type Result } from '../problem';
import { checkText } from '../text';
import type { Verdict } from './verdict';

/** The kind of record that each thing done at the gate becomes. */
export const GATE_KINDS = { left: 'gateLeft', stopped: 'gateStopped' } as const;
export type GateAction = keyof typeof GATE_KINDS;

/** A line in the log of a guard's phone. What the guard did is a line of its own, after the scan. */
export interface LogEntry {
  /** Tells it from every other entry, of any phone. */
  token: string;
  at: number;
  action: 'scanned' | GateAction;
  verdict: Verdict;
  number: string;
  mark: string;
  note: string;
}

/** Only a good pass that leaves needs no reason. */
export function checkGateNote(typed: string, required: boolean): Result<string> {
  return atField('note', checkText(typed, { max: TEXT_LIMITS.reason, required }));
}
