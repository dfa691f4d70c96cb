import { useMemo, useState, type ReactElement } from 'react';

import { ClockWarning } from '@/common/records/ClockWarning';
import { readKnownBooks } from '@/data/import/import';
import type { KnownBooks } from '@/domain/import/books';
import type { FindingKind } from '@/domain/import/findings';
import { proposeLayout, type Choices } from '@/domain/import/layout';
import { planImport, type Plan } from '@/domain/import/plan';
import { TEXT_LIMITS } from '@/domain/limits';
import { ok, problemsOf } from '@/domain/problem';
import { cleanText } from '@/domain/text';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { useBooks } from '@/ui/books/BooksProvider';
import { SwitchRow } from '@/ui/controls/SwitchRow';
import { Row } from '@/ui/layout/Row';

import { layoutChoices } from './choices';
import { FindingList } from './Findings';
import { PlannedList, PlanSummary } from './PlanViews';
import { PreviewFrame, type PreviewProps } from './PreviewFrame';
import { useImportSave } from './useImportSave';
import { useJob, type Job } from './useJob';
import { useSheets } from './useSheets';

/** Reads the file, lays it out and plans the import. A changed choice repeats only the steps that follow it. */
export function ImportPreview({ file, onChoose, onDone }: PreviewProps): ReactElement {
  const [chosen, setChosen] = useState<Choices>({});
  const [addUp, setAddUp] = useState(true);
  const [setStock, onSetStock] = useState(false);
  const [list, setList] = useState<FindingKind | 'items' | null>(null);

  const books = useBooks();
  const newBooksJob = (): Job<KnownBooks> => async () => ok(await readKnownBooks(books));
  const [booksJob, setBooksJob] = useState(newBooksJob);
  const { value: known, problems } = useJob(booksJob);
  const { sheets, ...read } = useSheets(file);
  const layout = useMemo(
    () => sheets && known && proposeLayout(sheets, { ...chosen, books: known }),
    [sheets, chosen, known],
  );
  const planning = useMemo(
    (): Job<Plan> | undefined =>
      layout && known && ((watcher) => planImport(layout, known, { addUp, ...watcher })),
    [layout, known, addUp],
  );
  const { value: plan, ...planned } = useJob(planning);
  const count = plan?.items.length ?? 0;
  const { save, dialog } = useImportSave(count);

  async function confirm(): Promise<void> {
    if (!plan) return;
    const letters = [...cleanText(t('importing.adjustReason', { file: file.name }))];
    const result = await save({ plan, setStock, reason: letters.slice(0, TEXT_LIMITS.reason).join('') });
    if (result.ok) onDone(result.value, plan.findings);
    if (problemsOf(result).some(({ code }) => code === 'importStale')) setBooksJob(newBooksJob);
  }

  const back = (): void => setList(null);
  if (plan && list === 'items') return <PlannedList plan={plan} setStock={setStock} onBack={back} />;
  if (plan && list && list !== 'items')
    return <FindingList kind={list} findings={plan.findings} onBack={back} />;

  const title = t('importing.title');
  const label = plan ? t('importing.confirm', { count }) : title;
  const choices = sheets && layout ? layoutChoices(sheets, layout, chosen, setChosen) : [];
  return (
    <PreviewFrame
      file={file}
      onChoose={onChoose}
      title={title}
      action={{ label, disabled: count === 0, onPress: () => void confirm() }}
      choices={[...choices, ...read.choices]}
      problems={[...read.problems, ...problems, ...planned.problems]}
      done={layout && planned.rows / layout.lists.reduce((rows, { lines }) => rows + lines.length, 1)}
    >
      {plan && layout && (
        <>
          <ClockWarning />
          <PlanSummary plan={plan} setStock={setStock} onSetStock={onSetStock} onOpen={setList} />
          <LeftOut title={t('importing.sheetsLeftOut')} names={layout.leftOut.sheets} />
          <LeftOut title={t('importing.columnsLeftOut')} names={layout.leftOut.columns} />
          {(!addUp || plan.findings.some(({ kind }) => kind === 'merged')) && (
            <SwitchRow
              inset
              label={t('importing.addUp')}
              hint={t('importing.addUpHint')}
              value={addUp}
              onChange={setAddUp}
            />
          )}
          {dialog}
        </>
      )}
    </PreviewFrame>
  );
}

function LeftOut({ title, names }: { title: string; names: string[] }): ReactElement | false {
  return names.length > 0 && <Row icon="eye-off-outline" title={title} detail={inOneLine(...names)} />;
}
