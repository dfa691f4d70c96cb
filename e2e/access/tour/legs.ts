import { corrections } from './corrections';
import { gate } from './gate';
import { loads } from './loads';
import { lotsAndStores } from './lots-and-stores';
import { emptyStore, newDevice, safekeeping, secondTab } from './own-books';
import { parties } from './parties';
import { passes, records, settings, stock } from './sample-store';

/** Between them, every screen and each kind of dialog. Each starts in a browser that has never seen the app. */
export const LEGS = {
  emptyStore,
  stock,
  lotsAndStores,
  passes,
  loads,
  records,
  corrections,
  parties,
  settings,
  safekeeping,
  newDevice,
  gate,
  secondTab,
};
