import { EXTRA_WORDS, PACK_WORDS } from './extras/words';
import type { ReadField } from './fields';
import { HEADING_WORDS, TRAIT_WORDS, type Vocabulary } from './heading-words';
import { Phrases, remembered, wordsOf } from './phrases';

export interface Heading extends Record<keyof typeof TRAIT_WORDS, boolean> {
  text: string;
  /** A lower rank is better. An exact heading is a known phrase, and does not merely contain one. */
  matches: Partial<Record<ReadField, { rank: number; exact: boolean }>>;
}

export function mapValues<K extends string, T, U>(
  record: Record<K, T>,
  change: (value: T, key: K) => U,
): Record<K, U> {
  return Object.fromEntries(
    Object.entries<T>(record).map(([key, value]) => [key, change(value, key as K)]),
  ) as Record<K, U>;
}

/** In the order in which the fields choose their columns. */
export const VOCABULARY = mapValues(
  { ...PACK_WORDS, ...HEADING_WORDS, ...EXTRA_WORDS },
  ({ ranks, never = '', fits }: Vocabulary) => ({
    ranks: ranks.map((rank) => new Phrases(rank)),
    never: new Phrases(never),
    fits,
  }),
);
const TRAITS = mapValues(TRAIT_WORDS, (list) => new Phrases(list));
const ITEM_HEADINGS = [...VOCABULARY.name.ranks, ...VOCABULARY.sku.ranks];

export const readHeading = remembered((text): Heading => {
  const words = wordsOf(text.replace(/[$€£₹¥₽%]/g, ' value '));
  const bare = wordsOf(text.replace(/[([（][^)\]）]*[)\]）]/g, ''));
  const says = (phrases: Phrases): boolean => phrases.are(bare) || phrases.areIn(words);
  const traits = mapValues(TRAITS, says);
  // "In stock?" is a yes or a no.
  if (/[?؟？]$/.test(text)) return { ...traits, text, matches: {}, other: true };
  const matches = mapValues(VOCABULARY, ({ ranks, never }, field) => {
    const rank = ranks.findIndex(says);
    if (rank < 0 || (never.areIn(words) && !ranks.some((phrases) => phrases.are(words)))) return undefined;
    const exact = ranks.some((phrases) => phrases.are(bare));
    if (field !== 'quantity') return { rank, exact };
    // "Qty in" is what came in. Opening stock is the quantity only in a file that has no other.
    return words.at(-1) === 'in' ? undefined : { rank: traits.opening ? ranks.length : rank, exact };
  });
  return { ...traits, text, matches };
});

export const isUnderstood = ({ other, variant, matches }: Heading): boolean =>
  other || variant || Object.values(matches).some(Boolean);

/** Whether it is a usual heading of names or codes. This is quick enough to ask of every row. */
export const headsItems = remembered((text): boolean => {
  const words = wordsOf(text);
  return ITEM_HEADINGS.some((phrases) => phrases.are(words));
});
