import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ScanAnswer } from '@/common/camera/useAnswers';
import { AmountField } from '@/common/goods/AmountField';
import { skuAndShelf } from '@/common/goods/goods-words';
import { listCountLines, type CountLine, type OpenCount } from '@/data/counts/count-lines';
import { clearCount } from '@/data/counts/counts';
import { ok } from '@/domain/problem';
import { inOneLine, isolated } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { useBooks } from '@/ui/books/BooksProvider';
import { Button } from '@/ui/controls/Button';
import { useAction } from '@/ui/hooks/useAction';
import { useForm } from '@/ui/hooks/useForm';
import { Banner, Problems } from '@/ui/layout/Banner';
import { Dialog } from '@/ui/overlays/Dialog';
import { Muted } from '@/ui/text';

import { enterFigures, hasFigures, NO_FIGURES } from './enter-figures';
import { LotFigures } from './LotFigures';

export interface Entering {
  first: CountLine;
  /** Offers to move on to the next uncounted item that matches this search. */
  onwards?: { search: string };
  /** What came of the last scan made while the dialog was open. */
  scanned?: ScanAnswer;
}

interface Props extends Entering {
  count: OpenCount;
  /** An item's figure has been saved or removed. */
  onChanged?(itemId: number): void;
  onClose(): void;
}

type Intent = 'save' | 'saveAndNext' | 'skip' | 'noMore';

/**
 * Takes the figure of one item after another, with the keyboard staying up. The field starts empty even for a
 * counted item: an old figure saved again would be set against today's book figure.
 */
export function EntryDialog({ count, first, onwards, scanned, onChanged, onClose }: Props): ReactElement {
  const books = useBooks();
  const [line, setLine] = useState(first);
  const intent = useRef<Intent>('save');
  const target = { countId: count.id, itemId: line.id };
  const form = useForm({
    initialValues: NO_FIGURES,
    submit: async (typed) => {
      const figures = { ...typed, countId: count.id, line, noMore: intent.current === 'noMore' };
      const saved = intent.current === 'skip' ? ok() : await books.write(enterFigures, figures);
      if (!saved.ok) return saved;
      if (intent.current !== 'skip') onChanged?.(line.id);
      if (intent.current === 'save' || figures.noMore) return ok(undefined);
      const following = { ...onwards, countId: count.id, view: 'uncounted', after: line, size: 1 } as const;
      return ok((await books.read(listCountLines, following)).rows[0]);
    },
    onDone: (next) => {
      if (!next) return onClose();
      setLine(next);
      form.set(NO_FIGURES);
    },
  });
  const dirty = hasFigures(form.values);
  const submit = (how: Intent): void => {
    intent.current = how;
    form.submit();
  };
  const enter = (): void => submit(!onwards ? 'save' : dirty ? 'saveAndNext' : 'skip');
  // Whoever scans has moved on, unless there is a typed figure still to be saved.
  const giveWay = useEffectEvent(() => !dirty && onClose());
  useEffect(() => {
    if (scanned) giveWay();
  }, [scanned]);
  const clear = useAction(async () => {
    const cleared = await books.write(clearCount, target);
    if (!cleared.ok) return cleared;
    onChanged?.(line.id);
    onClose();
    return cleared;
  });

  const unit = line.unit.code;
  const book = t('counts.book', { quantity: line.quantity, unit });
  return (
    <Dialog
      title={isolated(line.name)}
      sticky={dirty}
      onClose={onClose}
      actions={
        onwards ? (
          <>
            <Button
              grow
              label={t(dirty ? 'common.save' : 'counts.skip')}
              onPress={() => submit(dirty ? 'save' : 'skip')}
            />
            <Button grow kind="main" label={t('counts.saveAndNext')} onPress={() => submit('saveAndNext')} />
          </>
        ) : (
          <Button grow kind="main" label={t('common.save')} onPress={() => submit('save')} />
        )
      }
    >
      <View>
        <Muted>{inOneLine(skuAndShelf(line), !count.hideBook && book)}</Muted>
        {line.entry && !line.byLot && (
          <Muted>
            {t(line.entry.again ? 'counts.outdated' : 'counts.soFar', { quantity: line.entry.counted, unit })}
          </Muted>
        )}
      </View>
      {line.byLot ? (
        <>
          <LotFigures key={line.id} count={count} line={line} form={form} />
          {!!line.lotsLeft && <Button label={t('counts.noMore')} onPress={() => submit('noMore')} />}
        </>
      ) : (
        <AmountField
          autoFocus
          label={t('counts.found')}
          hint={t('counts.foundHelp')}
          item={line}
          error={form.errorOf('counted')}
          value={form.values.counted}
          onChange={(changes) => form.set({ counted: { ...form.values.counted, ...changes } })}
          onSubmitEditing={enter}
        />
      )}
      {scanned && <Banner tone={scanned.taken ? 'info' : 'amber'} icon="barcode-scan" text={scanned.text} />}
      {line.entry && <Button kind="text" label={t('counts.clear')} onPress={() => void clear.run()} />}
      <Problems problems={form.problems.filter(({ field }) => field === undefined)} />
    </Dialog>
  );
}
