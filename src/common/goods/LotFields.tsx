import { useImperativeHandle, useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScanAnswer } from '@/common/camera/useAnswers';
import { ScanArea, useOuterScanner } from '@/common/scanning/ScanArea';
import { useScanner } from '@/common/scanning/useScanner';
import { findCode } from '@/data/scanning/find-code';
import type { Code } from '@/domain/scanning/code';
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

/** Puts a scanned lot in the fields. Null if the code names no lot of their item. */
export type TakeLot = (code: Code) => Promise<ScanAnswer | null>;

interface Props extends LotProps {
  direction: 'in' | 'out';
  /** Lets the form hand over a scan that landed in another of its fields. */
  scanRef?: Ref<TakeLot>;
}

/** The batches or serial numbers of goods: named as they come `in`, or chosen as they go `out`. They can be scanned. */
export function LotFields({ direction, scanRef, ...props }: Props): ReactElement | null {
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
  const takeLot: TakeLot = async (code) => {
    if (!tracking) return null;
    const owner = await books.read(findCode, code);
    const named = code[tracking];
    // An item's own barcode is no batch or serial number.
    if (owner && !(named && owner.name === item.name)) return null;
    const lot = { code: named || code.text, expiresOn: code.expiry };
    update((rows) => withLotScanned(rows, lot, direction === 'in' ? tracking : 'choice'));
    return { taken: true, text: lot.code };
  };
  useImperativeHandle(scanRef, () => takeLot);
  const scanner = useScanner({
    onScan: async (code) =>
      (await takeLot(code)) ?? (outer ? outer.take(code.sent) : notify(t('scanning.notHere'), 'error')),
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
