import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemFormDialog } from '@/common/items/ItemFormDialog';
import { UnknownCodeBanner } from '@/common/scanning/UnknownCodeBanner';
import { WhichItem } from '@/common/scanning/WhichItem';
import type { OpenCount } from '@/data/counts/count-lines';
import { t } from '@/i18n/t';
import { Button } from '@/ui/controls/Button';
import { Chip, ChipWrap } from '@/ui/controls/Chips';
import { IconButton } from '@/ui/controls/IconButton';
import { useAnnouncement } from '@/ui/hooks/useAnnouncement';
import { Banner } from '@/ui/layout/Banner';
import { space } from '@/ui/theme';

import type { CountScans } from './useCountScans';

interface Props {
  count: OpenCount;
  scans: CountScans;
}

/** The outcome of the last scan, and the first refusal and unknown code that have not been dealt with. */
export function ScanFeedback({ count, scans }: Props): ReactElement {
  const { last, refusal, unknown, search } = scans;
  const againId = refusal?.againId;
  const [adding, setAdding] = useState(false);
  const unnamed = refusal?.unnamed;
  const outcome = last?.text;
  useAnnouncement(outcome ?? refusal?.text);
  return (
    <View style={styles.feedback}>
      {search !== scans.scanner.text && (
        <ChipWrap>
          <Chip icon="close" label={t('counts.clearSearch', { search })} onPress={scans.clearSearch} />
        </ChipWrap>
      )}
      <View role="status">
        {last && outcome && (
          <Banner icon="barcode-scan" text={outcome}>
            <IconButton
              icon="pencil-outline"
              label={t('counts.typeFigure')}
              onPress={() => scans.ask(last.item)}
            />
          </Banner>
        )}
      </View>
      {refusal && (
        <Banner tone={againId || unnamed ? 'amber' : 'red'} text={refusal.text}>
          {unnamed && (
            <IconButton
              icon="pencil-outline"
              label={t('counts.typeFigure')}
              onPress={() => scans.ask(unnamed)}
            />
          )}
          {againId ? (
            <Button label={t('counts.countAgain')} onPress={() => scans.countAgain(againId)} />
          ) : (
            <IconButton icon="close" label={t('common.close')} onPress={scans.forgetRefusal} />
          )}
        </Banner>
      )}
      {unknown && (
        <WhichItem
          code={unknown.code}
          onChoose={(itemId) => scans.countAs(unknown, itemId)}
          onSkip={() => scans.skip(unknown)}
        >
          <UnknownCodeBanner
            code={unknown.code}
            onAdd={() => setAdding(true)}
            onClose={() => scans.skip(unknown)}
          />
        </WhichItem>
      )}
      {unknown && adding && (
        <ItemFormDialog
          code={unknown.code}
          lots={unknown.lots}
          storeId={count.storeId}
          category={count.category ?? undefined}
          onAdded={(itemId) => {
            setAdding(false);
            scans.countAdded(unknown, itemId);
          }}
          onClose={() => setAdding(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ feedback: { gap: space.xs, paddingHorizontal: space.lg } });
