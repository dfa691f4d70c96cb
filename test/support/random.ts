/** The same numbers for the same seed, on every machine. */
export function seededRandom(seed: number) {
  let state = (Math.abs(seed * 7919 + 13) % 2_147_483_646) + 1;
  const next = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const below = (limit: number) => Math.floor(next() * limit);
  const pick = <T>(choices: readonly T[]) => choices[below(choices.length)]!;
  return { next, below, pick };
}
