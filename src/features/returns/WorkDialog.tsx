import { useState, type ReactElement } from 'react';

import type { ScanAnswer } from '@/common/camera/useAnswers';
import { AmountField } from '@/common/goods/AmountField';
import { unknownAnswer } from '@/common/scanning/answers';
import { ScanArea } from '@/common/scanning/ScanArea';
import { useScanner } from '@/common/scanning/useScanner';
import { getStockItems } from '@/data/records/ledger';
import { findCode } from '@/data/scanning/find-code';
import type { Day } from '@/domain/day';
import type { StockItem } from '@/domain/items/stock';
import { ok, problemsOf, refuse, type Result } from '@/domain/problem';
import type { Line } from '@/domain/records/record';
import { checkSettledLines, madeField, usedField, type OutLine } from '@/domain/records/returns';
import { isolated } from '@/i18n/bidi';
import { locale } from '@/i18n/locale';
import { t } from '@/i18n/t';
import { describeProblem } from '@/i18n/wording';
import { useBooks } from '@/ui/books/BooksProvider';
import { useRead } from '@/ui/books/reads';
import { FieldLabel, FieldNote } from '@/ui/controls/FieldNote';
import { useForm } from '@/ui/hooks/useForm';
import { Section } from '@/ui/layout/layout';
import { FormDialog } from '@/ui/overlays/FormDialog';
import { useNotify } from '@/ui/overlays/Notices';

import { given, goesByLot, NOTHING } from './goods-back';
import { MadeItemSearch } from './MadeItemSearch';
import { MadeLineField } from './MadeLineField';
import { OutLots } from './OutLots';
import type { Work } from './useReturnForm';

interface Props {
  line: OutLine;
  work: Work | null;
  storeId: number;
  day: Day;
  onDone(work: Work): void;
  onClose(): void;
}

function checkWork(
  typed: Work['typed'],
  items: ReadonlyMap<number, StockItem>,
  { line, storeId, day }: Props,
): Result<Work> {
  const mark = locale().decimalMark;
  const usedUp = given(line, typed.used, mark);
  if (!usedUp) return refuse({ code: 'required', field: usedField(line.itemId) });
  const settled = { ...usedUp, itemId: line.itemId, madeInto: typed.made };
  const checked = checkSettledLines([settled], [line], mark, { items, storeId, day });
  if (!checked.ok) return checked;
  const [used, ...made] = checked.value as [Line, ...Line[]];
  return ok({ typed: { ...typed, used: usedUp }, used, made });
}

/** How much of a line was used up in job work, and what came back in its place. Saving the return records it. */
export function WorkDialog(props: Props): ReactElement {
  const { line, work, onDone, onClose } = props;
  const books = useBooks();
  const notify = useNotify();
  const [addedId, setAddedId] = useState<number>();
  const form = useForm<Work['typed'], Work>({
    initialValues: work?.typed ?? { used: NOTHING, made: [] },
    submit: async (typed) =>
      checkWork(
        typed,
        await books.read(
          getStockItems,
          typed.made.map(({ itemId }) => itemId),
        ),
        props,
      ),
    onDone,
  });
  const { used, made } = form.values;
  const ids = made.map(({ itemId }) => itemId);
  const { data: items = new Map<number, StockItem>() } = useRead(getStockItems, ids);

  const scanner = useScanner({
    async onScan(code): Promise<ScanAnswer> {
      const item = await books.read(findCode, code);
      const answer = item ? { taken: true, text: item.name } : unknownAnswer(code.text);
      if (item) add(item.id);
      else notify(answer.text, 'error');
      return answer;
    },
    onTyped: (_, putBack) => putBack(),
  });
  function add(itemId: number): void {
    if (!ids.includes(itemId)) form.set({ made: [...made, { itemId, quantity: '', remark: '' }] });
    setAddedId(itemId);
  }

  // Once the form has been refused, each problem goes as soon as it is mended.
  const problems = form.problems.length > 0 ? problemsOf(checkWork(form.values, items, props)) : [];
  const unplaced = problems.filter(({ code, field }) => field === undefined || code === 'nothingMade');
  const usedProblem = problems.find(
    (each) => each.field === usedField(line.itemId) && !unplaced.includes(each),
  );
  const usedError = usedProblem && describeProblem(usedProblem);
  const usedLabel = t('returns.work.used', { item: isolated(line.name) });

  return (
    <FormDialog
      title={t('returns.work.title')}
      form={{ ...form, problems: unplaced }}
      confirm={t('common.done')}
      onClose={onClose}
    >
      <ScanArea scanner={scanner}>
        {goesByLot(line) ? (
          <>
            <FieldLabel text={usedLabel} />
            <OutLots line={line} value={used} onChange={(goods) => form.set({ used: goods })} />
            <FieldNote error={usedError} />
          </>
        ) : (
          <AmountField
            autoFocus={!work}
            label={usedLabel}
            hint={t('returns.work.usedHint', { quantity: line.quantity, unit: line.unit.code })}
            error={usedError}
            item={line}
            value={used}
            onChange={(changes) => form.set({ used: { ...used, ...changes } })}
            onSubmitEditing={scanner.focus}
          />
        )}
        <Section title={t('returns.work.made')}>
          {made.map((value) => {
            const item = items.get(value.itemId);
            return (
              item && (
                <MadeLineField
                  key={item.id}
                  item={item}
                  value={value}
                  problems={problems.filter(({ field }) => field === madeField(line.itemId, item.id))}
                  autoFocus={item.id === addedId}
                  onChange={(changes) =>
                    form.set({ made: made.map((each) => (each === value ? { ...value, ...changes } : each)) })
                  }
                  onRemove={() => form.set({ made: made.filter((each) => each !== value) })}
                />
              )
            );
          })}
          <MadeItemSearch
            fromId={line.itemId}
            addedIds={ids}
            scanner={scanner}
            onPick={(itemId) => {
              scanner.setText('');
              add(itemId);
            }}
          />
        </Section>
      </ScanArea>
    </FormDialog>
  );
}
