import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemFormDialog } from '@/common/items/ItemFormDialog';
import { UnknownCodeBanner } from '@/common/scanning/UnknownCodeBanner';
import type { CountLine, OpenCount } from '@/data/counts/count-lines';
import { t } from '@/i18n/t';
import { describeProblem } from '@/i18n/wording';
import { Chip, ChipWrap } from '@/ui/controls/Chips';
import { IconButton } from '@/ui/controls/IconButton';
import { useAnnouncement } from '@/ui/hooks/useAnnouncement';
import { Banner } from '@/ui/layout/Banner';
import { space } from '@/ui/theme';

import type { CountScans } from './useCountScans';

interface Props {
  count: OpenCount;
  scans: CountScans;
  /** A full shelf is scanned once and its figure typed. */
  onEnter(line: CountLine): void;
}

/** The outcome of the last scan, and the first miss that has not been dealt with. */
export function ScanFeedback({ count, scans, onEnter }: Props): ReactElement {
  const { last, miss, search } = scans;
  const [adding, setAdding] = useState(false);
  const outcome =
    last && t('counts.scanned', { item: last.name, quantity: last.entry.counted, unit: last.unit.code });
  useAnnouncement(outcome);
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
            <IconButton icon="pencil-outline" label={t('counts.typeFigure')} onPress={() => onEnter(last)} />
          </Banner>
        )}
      </View>
      {miss?.problem && (
        <Banner tone="red" text={describeProblem(miss.problem)}>
          <IconButton icon="close" label={t('common.close')} onPress={scans.forgetMiss} />
        </Banner>
      )}
      {miss && !miss.problem && (
        <UnknownCodeBanner code={miss.code} onAdd={() => setAdding(true)} onClose={scans.forgetMiss} />
      )}
      {miss && adding && (
        <ItemFormDialog
          code={miss.code}
          category={count.category ?? undefined}
          onAdded={(itemId) => {
            setAdding(false);
            scans.countMissAs(itemId);
          }}
          onClose={() => setAdding(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ feedback: { gap: space.xs, paddingHorizontal: space.lg } });
