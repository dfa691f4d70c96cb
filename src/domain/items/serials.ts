import { MAX_SERIALS } from '../limits';
import { ok, refuse, type Result } from '../problem';
import { uniqueKey, westernDigits } from '../text';

/** Splits a code so that its runs of digits are at the odd places. */
function partsOf(code: string): string[] {
  return westernDigits(code).split(/(\d+)/);
}

/** Every serial number from `first` to `last`, which differ in one run of digits. `last` may be those digits alone. */
export function serialRange(first: string, last: string): Result<string[]> {
  const from = partsOf(first);
  const digitsOnly = /^\d+$/.test(westernDigits(last));
  const to = digitsOnly
    ? from.map((part, at) => (at === from.length - 2 ? westernDigits(last) : part))
    : partsOf(last);
  const [at, another] = from.flatMap((part, index) =>
    uniqueKey(part) === uniqueKey(to[index] ?? '') ? [] : index,
  );
  if (from.length === 1 || from.length !== to.length) return refuse({ code: 'notARange' });
  if (at === undefined) return ok([first]);
  if (at % 2 === 0 || another !== undefined) return refuse({ code: 'notARange' });

  // A SIM card's number has 20 digits, which is more than a plain number holds.
  const digits = from[at] as string;
  const start = BigInt(digits);
  const length = Number(BigInt(to[at] as string) - start) + 1;
  if (length < 1) return refuse({ code: 'notARange' });
  if (length > MAX_SERIALS) return refuse({ code: 'tooManySerials', max: MAX_SERIALS });
  const [before, after] = [from.slice(0, at).join(''), from.slice(at + 1).join('')];
  return ok(
    Array.from(
      { length },
      (_, step) => before + String(start + BigInt(step)).padStart(digits.length, '0') + after,
    ),
  );
}
