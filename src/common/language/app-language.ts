import { useEffect, useState, useSyncExternalStore } from 'react';

import { APP_LANGUAGE } from '@/data/settings/language';
import { getPreference } from '@/data/settings/preferences';
import { bestLanguage, type Language } from '@/domain/language';
import { currentLanguage, onLanguageChange, speak } from '@/i18n/languages';
import { changeNotes, readNotes } from '@/platform/device/device-notes';
import { keepDirection, layOutFor } from '@/platform/device/direction';
import { deviceLocale } from '@/platform/device/locale';
import { logError } from '@/platform/errors/log';
import { useRead } from '@/ui/books/reads';

/** The language that a choice means: null follows the device. */
export function languageFor(choice: Language | null): Language {
  return choice ?? bestLanguage(deviceLocale().languages);
}

/** If the words cannot be loaded, the app goes on in the language it has. */
export function applyLanguage(choice: Language | null): Promise<void> {
  const language = languageFor(choice);
  return speak(language, () => layOutFor(language)).catch(logError);
}

export function useLanguage(): Language {
  return useSyncExternalStore(onLanguageChange, currentLanguage);
}

/** Keeps the app in the language chosen in these books. False until that language has first been applied. */
export function useChosenLanguage(): boolean {
  const { data: choice, failed } = useRead(getPreference<Language | null>, APP_LANGUAGE);
  const [applied, setApplied] = useState(false);
  useEffect(() => {
    if (choice === undefined) return;
    // Kept outside the books too, for the day when they do not open.
    if ((readNotes().language ?? null) !== choice) changeNotes({ language: choice });
    keepDirection(languageFor(choice));
    void applyLanguage(choice).then(() => setApplied(true));
  }, [choice]);
  return applied || failed;
}
