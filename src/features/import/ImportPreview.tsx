import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClockWarning } from '@/common/records/ClockWarning';
import type { Imported } from '@/data/import/import';
import type { Finding, FindingKind } from '@/domain/import/findings';
import type { Plan } from '@/domain/import/plan';
import { TEXT_LIMITS } from '@/domain/limits';
import { problemsOf } from '@/domain/problem';
import { cleanText } from '@/domain/text';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import type { SourceFile } from '@/spreadsheets/read-file';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { SwitchRow } from '@/ui/controls/SwitchRow';
import { Problems } from '@/ui/layout/Banner';
import { Section } from '@/ui/layout/layout';
import { Row } from '@/ui/layout/Row';
import { Screen } from '@/ui/layout/Screen';
import { Progress } from '@/ui/layout/states';
import { Dialog } from '@/ui/overlays/Dialog';
import { space } from '@/ui/theme';

import { ChoiceRow } from './ChoiceRow';
import { FindingList } from './FindingList';
import { PlannedList } from './PlannedList';
import { PlanSummary } from './PlanSummary';
import { Question } from './Question';
import { useImportSave } from './useImportSave';
import { usePreview } from './usePreview';

export interface PreviewProps {
  file: SourceFile;
  onChoose(): void;
  onDone(imported: Imported, findings: readonly Finding[]): void;
}

export function ImportPreview({ file, onChoose, onDone }: PreviewProps): ReactElement {
  const [updateStock, setUpdateStock] = useState(false);
  const [showsAll, setShowsAll] = useState(false);
  const [list, setList] = useState<FindingKind | 'items' | null>(null);
  const { layout, plan, problems, choices, addUp, choose, done, readBooksAgain } = usePreview(file);
  const save = useImportSave();

  async function confirm(chosen: Plan): Promise<void> {
    const reason = [...cleanText(t('importing.adjustReason', { file: file.name }))]
      .slice(0, TEXT_LIMITS.reason)
      .join('');
    const result = await save.run({ plan: chosen, setStock: updateStock, reason });
    if (result.ok) onDone(result.value, chosen.findings);
    if (problemsOf(result).some(({ code }) => code === 'importStale')) readBooksAgain();
  }

  if (plan && list === 'items')
    return <PlannedList plan={plan} updateStock={updateStock} onBack={() => setList(null)} />;
  if (plan && list && list !== 'items')
    return <FindingList kind={list} findings={plan.findings} onBack={() => setList(null)} />;

  const repeats = !addUp || plan?.findings.some(({ kind }) => kind === 'merged');
  const count = plan?.items.length ?? 0;
  const asked = choices.find(({ question }) => question)?.question;
  const isUnreadable = !layout && !asked && problems.length > 0;
  const mainAction = isUnreadable
    ? { label: t('importing.chooseAnother'), onPress: onChoose }
    : {
        label: plan ? t('importing.confirm', { count }) : t('importing.title'),
        disabled: count === 0,
        onPress: () => plan && void confirm(plan),
      };
  return (
    <Screen
      title={t('importing.title')}
      subtitle={file.name}
      body="rows"
      actions={
        !isUnreadable && (
          <IconButton icon="folder-open-outline" label={t('importing.chooseAnother')} onPress={onChoose} />
        )
      }
      footer={<Button grow kind="main" {...mainAction} />}
    >
      {plan && <ClockWarning />}
      {plan && (
        <PlanSummary plan={plan} updateStock={updateStock} onUpdateStock={setUpdateStock} onOpen={setList} />
      )}
      {plan &&
        layout?.leftOut.map(({ what, names }) => (
          <Row
            key={what}
            icon="eye-off-outline"
            title={t(`importing.${what}LeftOut`)}
            detail={inOneLine(...names)}
          />
        ))}
      {asked && <Question {...asked} />}
      {!plan && !asked && (
        <View style={styles.waiting}>
          {problems.length > 0 ? (
            <Problems problems={problems} />
          ) : (
            <Progress label={t(layout ? 'importing.checking' : 'importing.reading')} done={done} />
          )}
        </View>
      )}
      {layout?.lists[0] && (
        <Section inset title={t('importing.layout.title')}>
          {choices
            .filter(({ rare }) => showsAll || !rare)
            .map((choice) => (
              <ChoiceRow key={choice.label} choice={choice} />
            ))}
          {!showsAll && (
            <Row icon="chevron-down" title={t('importing.layout.more')} onPress={() => setShowsAll(true)} />
          )}
        </Section>
      )}
      {repeats && (
        <View style={styles.inset}>
          <SwitchRow
            label={t('importing.addUp')}
            hint={t('importing.addUpHint')}
            value={addUp}
            onChange={(on) => choose({ addUp: on })}
          />
        </View>
      )}
      {save.busy && (
        <Dialog
          title={t('importing.title')}
          working
          onClose={save.cancel}
          actions={<Button grow label={t('common.cancel')} onPress={save.cancel} />}
        >
          <Progress
            label={t('importing.saving', { done: save.written, total: count })}
            done={save.written / count}
          />
        </Dialog>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.lg },
  waiting: { padding: space.lg },
});
