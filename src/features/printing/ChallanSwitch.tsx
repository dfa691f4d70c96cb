import type { ReactElement } from 'react';

import { getChallanSetup, setChallans } from '@/data/settings/challans';
import { t } from '@/i18n/t';
import { useBooks } from '@/ui/books/BooksProvider';
import { useRead } from '@/ui/books/reads';
import { SwitchRow } from '@/ui/controls/SwitchRow';
import { useAction } from '@/ui/hooks/useAction';
import { Section } from '@/ui/layout/layout';
import { Muted } from '@/ui/text';

export function ChallanSwitch(): ReactElement {
  const books = useBooks();
  const setup = useRead(getChallanSetup).data;
  const save = useAction((on: boolean) => books.write(setChallans, on));
  return (
    <Section title={t('printing.challan.title')}>
      <SwitchRow
        label={t('printing.settings.challans')}
        hint={t('printing.settings.challansHelp')}
        value={setup?.on ?? false}
        onChange={save.run}
      />
      {setup?.on && (
        <Muted>{t(`printing.settings.${setup.india ? 'challansIndia' : 'challansElsewhere'}`)}</Muted>
      )}
    </Section>
  );
}
