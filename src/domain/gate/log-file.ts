import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

import { ok, refuse, type Result } from '../problem';
import type { Sha256 } from '../records/seal';
import { cleanText } from '../text';
import { checkGateNote, GATE_KINDS, type LogEntry } from './gate-entry';
import { VERDICTS } from './verdict';

// The file in which a guard's log goes back to the store. docs/pass-code.md gives the format.

export const MOST_LOG_ENTRIES = 20_000;
/** Room for that many entries, each with the longest note. */
export const MOST_LOG_BYTES = 25_000_000;

const FORMAT = 'gate-pass-log';
const VERSION = 1;
const ACTIONS = ['scanned', ...Object.keys(GATE_KINDS)];
const LONGEST_NAME = 60;

/** The checksum covers the values and not the file's text, so a program that reformats the JSON does not break it. */
function checkOf(entries: readonly LogEntry[], sha256: Sha256): Promise<string> {
  const values = entries.map(({ token, at, action, verdict, number, mark, note }) => [
    token,
    at,
    action,
    verdict,
    number,
    mark,
    note,
  ]);
  return sha256(new Uint8Array(utf8ToBytes(JSON.stringify(values))));
}

export async function writeLogFile(entries: readonly LogEntry[], sha256: Sha256): Promise<Uint8Array> {
  const lines = entries.map((entry) => JSON.stringify({ ...entry, at: new Date(entry.at).toISOString() }));
  const head = `"format":"${FORMAT}","version":${VERSION},"check":"${await checkOf(entries, sha256)}"`;
  return utf8ToBytes(`{${head},"entries":[\n${lines.join(',\n')}\n]}\n`);
}

type Unchecked = Record<string, unknown> | null;

function parsed(text: string): Unchecked {
  try {
    return JSON.parse(text) as Unchecked;
  } catch {
    return null;
  }
}

function readEntry(value: Unchecked): LogEntry[] {
  const text = (name: keyof LogEntry): string => {
    const field = value?.[name];
    return typeof field === 'string' ? cleanText(field) : '';
  };
  const entry = {
    token: text('token'),
    at: Date.parse(text('at')),
    action: text('action'),
    verdict: text('verdict'),
    number: text('number'),
    mark: text('mark'),
    note: text('note'),
  } as LogEntry;
  const isSound =
    entry.token !== '' &&
    entry.at >= 0 &&
    ACTIONS.includes(entry.action) &&
    VERDICTS.includes(entry.verdict) &&
    [entry.token, entry.number, entry.mark].every(({ length }) => length <= LONGEST_NAME) &&
    checkGateNote(entry.note, false).ok;
  return isSound ? [entry] : [];
}

/** All of a file's entries, or none. */
export async function readLogFile(bytes: Uint8Array, sha256: Sha256): Promise<Result<LogEntry[]>> {
  const text = legacyHookDecode(bytes);
  const file = parsed(text);
  if (file?.format !== FORMAT)
    return refuse({ code: text.includes(`"${FORMAT}"`) ? 'gateLogDamaged' : 'notAGateLog' });
  if (Number(file.version) > VERSION) return refuse({ code: 'gateLogNewer' });
  if (!Array.isArray(file.entries) || file.entries.length > MOST_LOG_ENTRIES)
    return refuse({ code: 'gateLogDamaged' });
  const entries = (file.entries as Unchecked[]).flatMap(readEntry);
  const isWhole = entries.length === file.entries.length && file.check === (await checkOf(entries, sha256));
  return isWhole ? ok(entries) : refuse({ code: 'gateLogDamaged' });
}
