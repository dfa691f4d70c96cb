import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScanArea, useOuterScanner } from '@/common/scanning/ScanArea';
import { useScanner } from '@/common/scanning/useScanner';
import { findCode } from '@/data/scanning/find-code';
import { withLotScanned } from '@/domain/scanning/lot-rows';
import { t } from '@/i18n/t';
import { describeProblem } from '@/i18n/wording';
import { useBooks } from '@/ui/books/BooksProvider';
import { FieldNote } from '@/ui/controls/FieldNote';
import { useNotify } from '@/ui/overlays/Notices';
import { space } from '@/ui/theme';

import type { LotProps, LotUpdate } from './lot-props';
import { LotChoices } from './LotChoices';
import { NewBatches } from './NewBatches';
import { NewSerials } from './NewSerials';

/** The batches or serial numbers of goods: named as they come `in`, or chosen as they go `out`. They can be scanned. */
export function LotFields({
  direction,
  ...props
}: LotProps & { direction: 'in' | 'out' }): ReactElement | null {
  const { item, value, onChange, problems = [] } = props;
  const { tracking } = item;
  const books = useBooks();
  const notify = useNotify();
  const outer = useOuterScanner();
  // Scans can follow one another faster than the form is drawn.
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  }, [value]);
  const update: LotUpdate = (change) => {
    const lots = change(latest.current);
    latest.current = lots;
    onChange(lots);
  };
  const scanner = useScanner({
    onScan: async (code) => {
      const owner = await books.read(findCode, code);
      const named = tracking && code[tracking];
      // An item's own barcode is no batch or serial number.
      if (owner && !(named && owner.name === item.name))
        return outer ? outer.take(code.sent) : notify(t('scanning.notHere'), 'error');
      const lot = { code: named || code.text, expiresOn: code.expiry };
      update((rows) => withLotScanned(rows, lot, direction === 'in' && tracking ? tracking : 'choice'));
      return { taken: true, text: lot.code };
    },
  });
  if (!tracking) return null;
  const problem = problems.find(({ lotIndex }) => lotIndex !== undefined);
  const NewLots = tracking === 'serial' ? NewSerials : NewBatches;
  return (
    <ScanArea scanner={scanner}>
      <View style={styles.fields}>
        {direction === 'in' ? <NewLots {...props} update={update} /> : <LotChoices {...props} />}
        <FieldNote error={problem && describeProblem(problem)} />
      </View>
    </ScanArea>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.sm } });
