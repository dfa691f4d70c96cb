import type { LogPages } from './log-pages';

const CURRENT = 'log/current';
const PREVIOUS = 'log/previous';

const textOf = (page: string): string => localStorage.getItem(page) ?? '';

export const logPages: LogPages = {
  currentSize: () => textOf(CURRENT).length,
  append: (text) => localStorage.setItem(CURRENT, textOf(CURRENT) + text),
  turn() {
    localStorage.setItem(PREVIOUS, textOf(CURRENT));
    localStorage.removeItem(CURRENT);
  },
  read: () => textOf(PREVIOUS) + textOf(CURRENT),
};
