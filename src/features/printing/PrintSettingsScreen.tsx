import type { ReactElement } from 'react';

import { PrintoutPreview } from '@/common/printing/PrintoutPreview';
import type { Db } from '@/data/books/books';
import { COPIES, PAPER } from '@/data/settings/print-choices';
import { PAPERS } from '@/domain/printing/paper';
import { formatNumber } from '@/i18n/format';
import { t } from '@/i18n/t';
import { printHtml } from '@/platform/exchange/print';
import { useAppNavigation } from '@/routes';
import { useBooks } from '@/ui/books/BooksProvider';
import { useRead } from '@/ui/books/reads';
import { usePreference } from '@/ui/books/usePreference';
import { Button } from '@/ui/controls/Button';
import { ChipWrap, ChoiceChips } from '@/ui/controls/Chips';
import { useAction } from '@/ui/hooks/useAction';
import { Section } from '@/ui/layout/layout';
import { Screen } from '@/ui/layout/Screen';
import { Muted } from '@/ui/text';

import { ChallanSwitch } from './ChallanSwitch';
import { readTestPage } from './read-test-page';

const COPY_COUNTS = [1, 2, 3] as const;

function readTestPageNow(db: Db): ReturnType<typeof readTestPage> {
  return readTestPage(db, Date.now());
}

export function PrintSettingsScreen(): ReactElement {
  const books = useBooks();
  const navigation = useAppNavigation();
  const [paper = PAPER.fallback, setPaper] = usePreference(PAPER);
  const [copies = COPIES.fallback, setCopies] = usePreference(COPIES);
  const testPage = useRead(readTestPageNow).data;
  const print = useAction(async () => {
    const page = await books.read(readTestPageNow);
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
      <ChallanSwitch />
      <Button
        icon="help-circle-outline"
        label={t('printing.help.title')}
        onPress={() => navigation.navigate('PrinterHelp')}
      />
      {testPage?.ok && <PrintoutPreview printout={testPage.value} paper={t(`printing.papers.${paper}`)} />}
    </Screen>
  );
}
