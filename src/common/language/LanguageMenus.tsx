import { useState, type ReactElement } from 'react';

import { APP_LANGUAGE, PRINT_LANGUAGE } from '@/data/settings/language';
import { setPreference } from '@/data/settings/preferences';
import { LANGUAGES, type Language } from '@/domain/language';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { t } from '@/i18n/t';
import { needsRestart, restartToLayOut } from '@/platform/device/direction';
import { useBooks } from '@/ui/books/BooksProvider';
import { usePreference } from '@/ui/books/usePreference';
import { useAction } from '@/ui/hooks/useAction';
import { Row } from '@/ui/layout/Row';
import { ActionMenu, type MenuChoice } from '@/ui/overlays/ActionMenu';
import { DiscardDialog } from '@/ui/overlays/DiscardDialog';

import { languageFor } from './app-language';

type Choice = Language | null;

interface MenuProps {
  label: string;
  icon: string;
  /** What choosing no language means. */
  following: string;
  value: Choice | undefined;
  onChange(choice: Choice): void;
  asRow: boolean;
}

function LanguageMenu({ label, icon, following, value, onChange, asRow }: MenuProps): ReactElement {
  const nameOf = (choice: Choice): string => (choice ? LANGUAGE_NAMES[choice] : following);
  const choices = [null, ...LANGUAGES].map((choice): MenuChoice => ({
    label: nameOf(choice),
    detail: choice && choice !== 'en' ? t('settings.language.machineMade') : undefined,
    selected: choice === value,
    onPress: () => onChange(choice),
  }));
  const row = (open: () => void): ReactElement => (
    <Row icon={icon} title={label} detail={nameOf(value ?? null)} onPress={open} />
  );
  return <ActionMenu label={label} icon={icon} choices={choices} anchor={asRow ? row : undefined} />;
}

interface AppMenuProps {
  asRow?: boolean;
  /** The screen holds typed text, which a restart would lose. */
  unsaved?: boolean;
}

export function AppLanguageMenu({ asRow = false, unsaved }: AppMenuProps): ReactElement {
  const books = useBooks();
  const [value] = usePreference(APP_LANGUAGE);
  const [asked, setAsked] = useState<Choice>();
  const choose = useAction(async (choice: Choice) => {
    const saved = await books.write(setPreference<Choice>, { preference: APP_LANGUAGE, value: choice });
    if (saved.ok) await restartToLayOut(languageFor(choice));
    return saved;
  });
  function change(choice: Choice): void {
    setAsked(undefined);
    void choose.run(choice);
  }
  return (
    <>
      <LanguageMenu
        asRow={asRow}
        icon="translate"
        label={t('settings.language.app')}
        following={t('settings.language.device')}
        value={value}
        onChange={(choice) =>
          unsaved && needsRestart(languageFor(choice)) ? setAsked(choice) : change(choice)
        }
      />
      {asked !== undefined && (
        <DiscardDialog
          body={t('settings.language.restarts')}
          onDiscard={() => change(asked)}
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  );
}

export function PrintLanguageMenu(): ReactElement {
  const [value, choose] = usePreference(PRINT_LANGUAGE);
  return (
    <LanguageMenu
      asRow
      icon="file-document-outline"
      label={t('settings.language.print')}
      following={t('settings.language.sameAsApp')}
      value={value}
      onChange={choose}
    />
  );
}
