import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Imported } from '@/data/import/import';
import type { Finding, FindingKind } from '@/domain/import/findings';
import { columnsLeftOut } from '@/domain/import/layout';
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
import { usePreview, type PreviewSettings } from './usePreview';

export interface PreviewProps {
  file: SourceFile;
  onChoose(): void;
  onDone(imported: Imported, findings: readonly Finding[]): void;
}

export function ImportPreview({ file, onChoose, onDone }: PreviewProps): ReactElement {
  const [settings, setSettings] = useState<PreviewSettings>({ addUp: true });
  const [updateStock, setUpdateStock] = useState(false);
  const [list, setList] = useState<FindingKind | 'items' | null>(null);
  const { sheets, layout, plan, problems, choices, done, readBooksAgain } = usePreview(
    file,
    settings,
    setSettings,
  );
  const save = useImportSave();

  async function confirm(chosen: Plan): Promise<void> {
    const reason = [...cleanText(t('importing.adjustReason', { file: file.name }))]
      .slice(0, TEXT_LIMITS.reason)
      .join('');
    const result = await save.run({ plan: chosen, adjustReason: updateStock ? reason : undefined });
    if (result.ok) onDone(result.value, chosen.findings);
    if (problemsOf(result).some(({ code }) => code === 'importStale')) readBooksAgain();
  }

  if (plan && list === 'items')
    return <PlannedList plan={plan} updateStock={updateStock} onBack={() => setList(null)} />;
  if (plan && list && list !== 'items')
    return <FindingList kind={list} findings={plan.findings} onBack={() => setList(null)} />;

  const repeats = !settings.addUp || plan?.findings.some(({ kind }) => kind === 'merged');
  const count = plan?.items.length ?? 0;
  const asked = choices.find(({ question }) => question)?.question;
  const leftOut =
    layout && plan
      ? ([
          ['sheetsLeftOut', sheets.flatMap((sheet) => (layout.sheets.includes(sheet) ? [] : sheet.name))],
          ['columnsLeftOut', columnsLeftOut(layout)],
        ] as const)
      : [];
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
      {plan && (
        <PlanSummary plan={plan} updateStock={updateStock} onUpdateStock={setUpdateStock} onOpen={setList} />
      )}
      {leftOut.map(
        ([what, names]) =>
          names.length > 0 && (
            <Row
              key={what}
              icon="eye-off-outline"
              title={t(`importing.${what}`)}
              detail={inOneLine(...names)}
            />
          ),
      )}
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
          {choices.map((choice) => (
            <ChoiceRow key={choice.label} choice={choice} />
          ))}
        </Section>
      )}
      {repeats && (
        <View style={styles.inset}>
          <SwitchRow
            label={t('importing.addUp')}
            hint={t('importing.addUpHint')}
            value={settings.addUp}
            onChange={(addUp) => setSettings({ ...settings, addUp })}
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
