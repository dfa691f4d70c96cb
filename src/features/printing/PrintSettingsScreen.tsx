import type { ReactElement } from 'react';

import { COPIES, PAPER } from '@/data/print-choices';
import type { Db } from '@/data/store';
import { readTestPage } from '@/documents/records/test-page';
import { PAPERS } from '@/domain/paper';
import { formatNumber } from '@/i18n/format';
import { t } from '@/i18n/t';
import { printHtml } from '@/platform/exchange/print';
import { useStore } from '@/ui/books/BooksProvider';
import { useRead } from '@/ui/books/reads';
import { usePreference } from '@/ui/books/usePreference';
import { Button } from '@/ui/Button';
import { ChipWrap, ChoiceChips } from '@/ui/Chips';
import { Section } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Muted } from '@/ui/text';
import { useAction } from '@/ui/useAction';

import { useAppNavigation } from '../routes';
import { PrintoutPreview } from './PrintoutPreview';

const COPY_COUNTS = [1, 2, 3] as const;

function readTestPageNow(db: Db): ReturnType<typeof readTestPage> {
  return readTestPage(db, Date.now());
}

export function PrintSettingsScreen(): ReactElement {
  const store = useStore();
  const navigation = useAppNavigation();
  const [paper = PAPER.fallback, setPaper] = usePreference(PAPER);
  const [copies = COPIES.fallback, setCopies] = usePreference(COPIES);
  const testPage = useRead(readTestPageNow).data;
  const print = useAction(async () => {
    const page = await store.read(readTestPageNow);
    return page.ok ? printHtml(page.value) : page;
  });

  return (
    <Screen
      title={t('settings.rows.printing')}
      footer={
        <Button
          grow
          kind="main"
          icon="printer"
          label={t('printing.settings.testPage')}
          busy={print.busy}
          onPress={print.run}
        />
      }
    >
      <Section title={t('printing.paperChoice')}>
        <ChipWrap>
          <ChoiceChips
            choices={PAPERS.map((value) => ({ value, label: t(`printing.papers.${value}`) }))}
            value={paper}
            onChange={setPaper}
          />
        </ChipWrap>
        <Muted>{t('printing.settings.paperHelp')}</Muted>
      </Section>
      <Section title={t('printing.settings.copies')}>
        <ChipWrap>
          <ChoiceChips
            choices={COPY_COUNTS.map((value) => ({ value, label: formatNumber(value) }))}
            value={copies}
            onChange={setCopies}
          />
        </ChipWrap>
        <Muted>{t(`printing.settings.copies${copies}`)}</Muted>
      </Section>
      <Button
        icon="help-circle-outline"
        label={t('printing.help.title')}
        onPress={() => navigation.navigate('PrinterHelp')}
      />
      {testPage?.ok && <PrintoutPreview printout={testPage.value} paper={t(`printing.papers.${paper}`)} />}
    </Screen>
  );
}
