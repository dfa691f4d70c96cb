import { perField, type ReadField } from './fields';
import { HEADING_WORDS, TRAIT_WORDS } from './heading-words';
import { Phrases, remembered, wordsOf } from './phrases';

interface HeadingMatch {
  /** Lower is better. */
  rank: number;
  /** The heading is a known phrase, and does not merely contain one. */
  exact: boolean;
}

type Traits = Record<keyof typeof TRAIT_WORDS, boolean>;

export interface Heading extends Traits {
  text: string;
  matches: Partial<Record<ReadField, HeadingMatch>>;
}

const VOCABULARY = perField((field) => ({
  never: new Phrases(HEADING_WORDS[field].never),
  ranks: HEADING_WORDS[field].ranks.map((rank) => new Phrases(rank)),
}));
const TRAITS = Object.entries(TRAIT_WORDS).map(([trait, list]) => [trait, new Phrases(list)] as const);
const ITEM_HEADINGS = [...VOCABULARY.name.ranks, ...VOCABULARY.sku.ranks];

function matchOf(
  field: ReadField,
  words: string[],
  bare: string[],
  opening: boolean,
): HeadingMatch | undefined {
  const { never, ranks } = VOCABULARY[field];
  const rank = ranks.findIndex((phrases) => phrases.are(bare) || phrases.areIn(words));
  if (rank < 0 || (never.areIn(words) && !ranks.some((phrases) => phrases.are(words)))) return undefined;
  const exact = ranks.some((phrases) => phrases.are(bare));
  if (field !== 'quantity') return { rank, exact };
  // "Qty in" is what came in. Opening stock is the quantity only in a file that has no other.
  return words.at(-1) === 'in' ? undefined : { rank: opening ? ranks.length : rank, exact };
}

export const readHeading = remembered((text): Heading => {
  const words = wordsOf(text.replace(/[$€£₹¥₽%]/g, ' value '));
  const bare = wordsOf(text.replace(/[([（][^)\]）]*[)\]）]/g, ''));
  const traits = Object.fromEntries(
    TRAITS.map(([trait, phrases]) => [trait, phrases.are(bare) || phrases.areIn(words)]),
  ) as Traits;
  // "In stock?" is a yes or a no.
  if (/[?؟？]$/.test(text)) return { ...traits, text, matches: {}, other: true };
  return { ...traits, text, matches: perField((field) => matchOf(field, words, bare, traits.opening)) };
});

export const isUnderstood = ({ other, variant, matches }: Heading): boolean =>
  other || variant || Object.values(matches).some(Boolean);

/** Whether it is a usual heading of names or codes. This is quick enough to ask of every row. */
export const headsItems = remembered((text): boolean => {
  const words = wordsOf(text);
  return ITEM_HEADINGS.some((phrases) => phrases.are(words));
});
