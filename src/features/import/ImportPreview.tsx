import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Imported } from '@/data/import';
import type { SourceFile } from '@/documents/tables/read-file';
import type { Finding, FindingKind } from '@/domain/import/findings';
import { stockDifferences, type Plan } from '@/domain/import/plan';
import { TEXT_LIMITS } from '@/domain/limits';
import { problemsOf } from '@/domain/problem';
import { cleanText } from '@/domain/text';
import { formatNumber } from '@/i18n/format';
import { t } from '@/i18n/t';
import { Problems } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Progress } from '@/ui/states';
import { SwitchRow } from '@/ui/SwitchRow';
import { Figure } from '@/ui/text';
import { space } from '@/ui/theme';

import { FindingLinks } from './FindingLinks';
import { FindingList } from './FindingList';
import { LayoutChoices } from './LayoutChoices';
import { PlanCounts } from './PlanCounts';
import { PlannedList, PlannedRow } from './PlannedList';
import { useImportSave } from './useImportSave';
import { usePreview, type PreviewSettings } from './usePreview';

export interface PreviewProps {
  file: SourceFile;
  onChoose(): void;
  onDone(imported: Imported, findings: readonly Finding[]): void;
}

const FIRST_ITEMS = 2;

export function ImportPreview({ file, onChoose, onDone }: PreviewProps): ReactElement {
  const [settings, setSettings] = useState<PreviewSettings>({ choices: {}, addUp: true });
  const [updateStock, setUpdateStock] = useState(false);
  const [list, setList] = useState<FindingKind | 'items' | null>(null);
  const { content, layout, plan, problems, done, readBooksAgain } = usePreview(file, settings);
  const save = useImportSave();
  const change = (changes: Partial<PreviewSettings>): void => setSettings({ ...settings, ...changes });

  async function confirm(chosen: Plan): Promise<void> {
    const reason = [...cleanText(t('importing.adjustReason', { file: file.name }))]
      .slice(0, TEXT_LIMITS.reason)
      .join('');
    const result = await save.run({ plan: chosen, adjustReason: updateStock ? reason : undefined });
    if (result.ok) onDone(result.value, chosen.findings);
    if (problemsOf(result).some(({ code }) => code === 'importStale')) readBooksAgain();
  }

  if (plan && list === 'items') return <PlannedList plan={plan} onBack={() => setList(null)} />;
  if (plan && list && list !== 'items')
    return <FindingList kind={list} findings={plan.findings} onBack={() => setList(null)} />;

  const differences = plan ? stockDifferences(plan) : 0;
  const repeats = !settings.addUp || plan?.findings.some(({ kind }) => kind === 'merged');
  const count = plan?.items.length ?? 0;
  const mainAction =
    !content && problems.length > 0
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
        content && (
          <IconButton icon="folder-open-outline" label={t('importing.chooseAnother')} onPress={onChoose} />
        )
      }
      footer={<Button grow kind="main" {...mainAction} />}
    >
      {plan ? (
        <>
          <PlanCounts plan={plan} />
          {differences > 0 && (
            <View style={styles.inset}>
              <SwitchRow
                label={t('importing.updateStock')}
                hint={t('importing.updateStockHint', { count: differences })}
                value={updateStock}
                onChange={setUpdateStock}
              />
            </View>
          )}
          <FindingLinks findings={plan.findings} onOpen={setList} />
          {plan.items.slice(0, FIRST_ITEMS).map((planned) => (
            <PlannedRow key={planned.row} planned={planned} plan={plan} />
          ))}
          {count > FIRST_ITEMS && (
            <Row
              icon="format-list-bulleted"
              title={t('importing.lists.items')}
              end={<Figure>{formatNumber(count)}</Figure>}
              onPress={() => setList('items')}
            />
          )}
        </>
      ) : (
        <View style={styles.waiting}>
          {problems.length > 0 ? (
            <Problems problems={problems} />
          ) : (
            <Progress label={t(layout ? 'importing.checking' : 'importing.reading')} done={done} />
          )}
        </View>
      )}
      {content && layout && (
        <LayoutChoices
          sheets={content.sheets}
          layout={layout}
          choices={settings.choices}
          onChange={(choices) => change({ choices })}
          encoding={content.encoding}
          onEncoding={(encoding) => change({ encoding })}
        />
      )}
      {repeats && (
        <View style={styles.inset}>
          <SwitchRow
            label={t('importing.addUp')}
            hint={t('importing.addUpHint')}
            value={settings.addUp}
            onChange={(addUp) => change({ addUp })}
          />
        </View>
      )}
      {save.busy && (
        <Dialog
          title={t('importing.title')}
          sticky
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
