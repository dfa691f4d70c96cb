import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listCountLines, type OpenCount } from '@/data/count-lines';
import { raiseCount } from '@/data/counts';
import { findItemByCode } from '@/data/item-search';
import type { Problem } from '@/domain/problem';
import { ItemFormDialog } from '@/features/inventory/ItemFormDialog';
import { useScanner, type Scanner } from '@/features/lines/useScanner';
import { t } from '@/i18n/t';
import { describeProblem } from '@/i18n/wording';
import { Banner } from '@/ui/Banner';
import { useStore } from '@/ui/books/BooksProvider';
import { Button } from '@/ui/Button';
import { Chip, ChipWrap } from '@/ui/Chips';
import { IconButton } from '@/ui/IconButton';
import { space } from '@/ui/theme';

/** A scan that counted nothing: its code is unknown, or else it was refused. */
interface Miss {
  code: string;
  problem?: Problem;
}

interface CountScans {
  scanner: Scanner;
  /** What the list is narrowed to. */
  search: string;
  /** The outcome of the last scan, and the first miss that has not been dealt with. */
  feedback: ReactElement;
}

/** Each code counts one more of its item. Misses wait their turn, so a run of scans hides none. */
export function useCountScans(count: OpenCount): CountScans {
  const store = useStore();
  const [last, setLast] = useState<string>();
  const [misses, setMisses] = useState<Miss[]>([]);
  const [kept, setKept] = useState('');
  const [adding, setAdding] = useState(false);
  const missed = (miss: Miss): void => setMisses((earlier) => [...earlier, miss]);

  async function raise(code: string, itemId: number): Promise<void> {
    const raised = await store.write(raiseCount, { countId: count.id, itemId });
    if (!raised.ok) return missed({ code, problem: raised.problems[0] });
    const { item, counted } = raised.value;
    setLast(t('counts.scanned', { item: item.name, quantity: counted, unit: item.unit.code }));
  }

  const scanner = useScanner(async (code) => {
    setKept('');
    const item = await store.read(findItemByCode, code);
    if (item) return raise(code, item.id);
    // Enter after a few letters of a name is a search. It stays out of the box, where a scan may be arriving.
    const named = { countId: count.id, view: 'all', search: code, size: 1 } as const;
    if (!/\d/.test(code) && (await store.read(listCountLines, named)).next) return setKept(code);
    missed({ code });
  });

  const [miss] = misses;
  const dismiss = (): void => setMisses((all) => all.filter(({ code }) => code !== miss?.code));
  const added = (itemId: number): void => {
    setAdding(false);
    dismiss();
    for (const { code } of misses) if (code === miss?.code) void scanner.enqueue(() => raise(code, itemId));
  };
  const feedback = (
    <View aria-live="polite" style={styles.feedback}>
      {kept !== '' && scanner.text === '' && (
        <ChipWrap>
          <Chip icon="close" label={t('counts.clearSearch', { search: kept })} onPress={() => setKept('')} />
        </ChipWrap>
      )}
      {last !== undefined && <Banner icon="barcode-scan" text={last} />}
      {miss && (
        <Banner
          tone="red"
          text={miss.problem ? describeProblem(miss.problem) : t('counts.unknownCode', { code: miss.code })}
        >
          {!miss.problem && (
            <Button kind="text" label={t('counts.addItem')} onPress={() => setAdding(true)} />
          )}
          <IconButton icon="close" label={t('common.close')} onPress={dismiss} />
        </Banner>
      )}
      {miss && adding && (
        <ItemFormDialog
          code={miss.code}
          category={count.category ?? undefined}
          onAdded={added}
          onClose={() => setAdding(false)}
        />
      )}
    </View>
  );
  return { scanner, search: scanner.text || kept, feedback };
}

const styles = StyleSheet.create({ feedback: { gap: space.xs, paddingHorizontal: space.lg } });
