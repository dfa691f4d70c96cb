import { reloadAppAsync } from 'expo';
import { I18nManager, type ViewProps } from 'react-native';

import { directionOf, type Language } from '@/domain/language';

/** The system keeps this choice, and mirrors the app from its next start. */
export function layOutFor(language: Language): void {
  const mirrored = directionOf(language) === 'rtl';
  I18nManager.allowRTL(mirrored);
  I18nManager.forceRTL(mirrored);
}

/** Restarts the app if the language runs the other way. Never call it at start-up, where it could loop. */
export async function restartToLayOut(language: Language): Promise<void> {
  layOutFor(language);
  if (I18nManager.isRTL !== (directionOf(language) === 'rtl')) await reloadAppAsync('Language changed');
}

/** A phone's text and views follow the system's direction unaided. */
export const START_ALIGNED = {};

export function rootViewProps(_language: Language): ViewProps {
  return {};
}
