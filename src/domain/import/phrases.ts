import { searchKey } from '../text';

const FILLERS = new Set('of the de del do da la le el du des en em d l का की के کا کی کے'.split(' '));
const HAN = /[\u3400-\u9fff]/;
/** From this length a word is found inside another too, as German joins its words and scripts drop spaces. */
const JOINABLE_LENGTH = 7;
const MAX_LENGTH = 120;
const REMEMBERED = 2000;

/** Keeps the latest answers, since a file repeats a few words in every row. */
export function remembered<T>(read: (text: string) => T): (text: string) => T {
  const answers = new Map<string, T>();
  return (text) => {
    if (answers.size > REMEMBERED) answers.clear();
    if (answers.has(text)) return answers.get(text) as T;
    // A cell is a slice of its file's text, and keeping it would keep all of that in memory.
    const copy = text.split('').join('');
    return answers.set(copy, read(copy)).get(copy) as T;
  };
}

/** The words of a heading or label, with case, accents, punctuation and Arabic's article forgotten. */
export function wordsOf(text: string): string[] {
  const spaced = text
    .slice(0, MAX_LENGTH)
    .replace(/(\p{Ll})(\p{Lu}\p{Ll}|ID)/gu, '$1 $2')
    .replace(/(\p{L})(\d)/gu, '$1 $2')
    .replace(/[#№]|\bn[°º]/gi, ' no ');
  const words = searchKey(spaced)
    .replace(/[\u0629\u06c1]/g, '\u0647')
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter(Boolean)
    .map((word) => word.replace(/^\u0627\u0644(?=...)/, ''));
  const telling = words.filter((word) => !FILLERS.has(word));
  return telling.length > 0 ? telling : words;
}

/** A list of phrases, written with commas between them, to look for among the words of `wordsOf`. */
export class Phrases {
  private readonly whole: Set<string>;
  private readonly parts: string[];

  /** Phrases given as `whole` count only where there are no other words. */
  constructor(list: string | { whole: string }) {
    const phrases = (typeof list === 'string' ? list : list.whole)
      .split(',')
      .map(wordsOf)
      .filter((words) => words.length > 0);
    this.whole = new Set(phrases.map((words) => words.join('')));
    this.parts = (typeof list === 'string' ? phrases : []).map((words) => {
      const phrase = words.join(' ');
      return HAN.test(phrase) || phrase.length >= JOINABLE_LENGTH ? phrase : ` ${phrase} `;
    });
  }

  are(words: readonly string[]): boolean {
    return this.whole.has(words.join(''));
  }

  areIn(words: readonly string[]): boolean {
    const text = ` ${words.join(' ')} `;
    return this.are(words) || this.parts.some((part) => text.includes(part));
  }
}
