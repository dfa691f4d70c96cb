import { errorCode } from './device-errors';

const MAX_CAUSES = 4;
const MAX_FRAMES = 12;
const MAX_FRAME_LENGTH = 200;
const IDENTIFIER = /^\w{1,60}$/;
const STACK_FRAME = /(^\s*at |@).*:\d+:\d+\)?$/;
const SQLITE_CODE = /Error code (\d{1,4}):/;

/**
 * What may be logged of an error: its kind, its codes and where it happened. Never its message, which can
 * quote a receiver or an item; drizzle's messages list every parameter of the failed statement.
 */
export function describeError(error: unknown, depth = 0): string {
  if (typeof error !== 'object' || error === null) return `Thrown ${typeof error}`;
  const { name, message = '', stack = '', cause } = error as Partial<Error>;
  const sqliteCode = SQLITE_CODE.exec(String(message))?.[1];
  const kind = [name, errorCode(error), sqliteCode && `SQLITE_${sqliteCode}`].filter((word) =>
    IDENTIFIER.test(word ?? ''),
  );
  const lines = [kind.join(' ') || 'Thrown object', ...framesOf(String(stack), String(message))];
  if (cause && depth < MAX_CAUSES) lines.push(`caused by ${describeError(cause, depth + 1)}`);
  return lines.join('\n');
}

function framesOf(stack: string, message: string): string[] {
  // A line of the message may look like a frame.
  const afterMessage = stack.includes(message) ? stack.slice(stack.indexOf(message) + message.length) : stack;
  return afterMessage
    .split('\n')
    .filter((line) => STACK_FRAME.test(line))
    .slice(0, MAX_FRAMES)
    .map((line) => `  ${line.trim().slice(0, MAX_FRAME_LENGTH)}`);
}
