import { reloadAppAsync } from 'expo';
import { I18nManager, type ViewProps } from 'react-native';

import { directionOf, type Language } from '@/domain/language';

/** A phone runs the way that was kept when it started. */
export function layOutFor(_language: Language): void {}

/**
 * The system keeps this for the next start, and also reads it whenever the window changes size. So never call it
 * with a guess, such as the device's language while the books are opening.
 */
export function keepDirection(language: Language): void {
  const mirrored = directionOf(language) === 'rtl';
  I18nManager.allowRTL(mirrored);
  I18nManager.forceRTL(mirrored);
}

export function needsRestart(language: Language): boolean {
  return I18nManager.isRTL !== (directionOf(language) === 'rtl');
}

/** Restarts the app if the language runs the other way. Never call it at start-up, where it could loop. */
export async function restartToLayOut(language: Language): Promise<void> {
  keepDirection(language);
  if (needsRestart(language)) await reloadAppAsync('Language changed');
}

/** A phone's text and views follow the system's direction unaided. */
export const START_ALIGNED = {};

export function rootViewProps(_language: Language): ViewProps {
  return {};
}
