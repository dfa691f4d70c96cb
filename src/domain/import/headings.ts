import { perField, type Field } from './fields';
import { HEADING_WORDS, MONEY, NUMBERING, OPENING, OTHER_HEADINGS, THING } from './heading-words';
import { Phrases, wordsOf } from './phrases';

export interface HeadingMatch {
  /** Lower is better. */
  rank: number;
  /** The heading is a known phrase, and does not merely contain one. */
  exact: boolean;
}

export interface Heading {
  text: string;
  matches: Partial<Record<Field, HeadingMatch>>;
  /** "Item" and its like, which only the cells below can explain. */
  vague: boolean;
  /** It is known to be something else, such as a price. */
  other: boolean;
  money: boolean;
  /** "No." and its like. */
  numbering: boolean;
}

const VOCABULARY = perField((field) => ({
  never: new Phrases(HEADING_WORDS[field].never),
  ranks: HEADING_WORDS[field].ranks.map((rank) =>
    typeof rank === 'string'
      ? { phrases: new Phrases(rank), whole: false }
      : { phrases: new Phrases(rank.whole), whole: true },
  ),
}));
const things = new Phrases(THING);
const money = new Phrases(MONEY);
const numbering = new Phrases(NUMBERING);
const opening = new Phrases(OPENING);
const others = new Phrases(OTHER_HEADINGS);

/** Opening stock is the quantity only in a file that has no other. */
export const OPENING_RANK = HEADING_WORDS.quantity.ranks.length;

function matchOf(field: Field, words: string[], bare: string[]): HeadingMatch | undefined {
  const { never, ranks } = VOCABULARY[field];
  const rank = ranks.findIndex(({ phrases, whole }) => phrases.are(bare) || (!whole && phrases.areIn(words)));
  if (rank < 0) return undefined;
  const exact = ranks.some(({ phrases }) => phrases.are(bare));
  if (never.areIn(words) && !ranks.some(({ phrases }) => phrases.are(words))) return undefined;
  if (field !== 'quantity') return { rank, exact };
  // "Qty in" is what came in, and "Qty in stock" is not.
  if (words.at(-1) === 'in') return undefined;
  return { rank: opening.areIn(words) ? OPENING_RANK : rank, exact };
}

export function readHeading(text: string): Heading {
  const words = wordsOf(text.replace(/[$€£₹¥₽%]/g, ' value '));
  const bare = wordsOf(text.replace(/[([（][^)\]）]*[)\]）]/g, ''));
  // "In stock?" is a yes or a no.
  const asks = /[?؟？]$/.test(text);
  const matches = asks || words.length === 0 ? {} : perField((field) => matchOf(field, words, bare));
  return {
    text,
    matches,
    vague: things.are(bare),
    other: asks || others.areIn(words),
    money: money.areIn(words),
    numbering: numbering.are(bare),
  };
}
