import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClockWarning } from '@/common/records/ClockWarning';
import type { FindingKind } from '@/domain/import/findings';
import type { Plan } from '@/domain/import/plan';
import { TEXT_LIMITS } from '@/domain/limits';
import { problemsOf } from '@/domain/problem';
import { cleanText } from '@/domain/text';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { Button } from '@/ui/controls/Button';
import { SwitchRow } from '@/ui/controls/SwitchRow';
import { Row } from '@/ui/layout/Row';
import { Progress } from '@/ui/layout/states';
import { Dialog } from '@/ui/overlays/Dialog';
import { space } from '@/ui/theme';

import { FindingList } from './FindingList';
import { PlannedList } from './PlannedList';
import { PlanSummary } from './PlanSummary';
import { PreviewFrame, type PreviewProps } from './PreviewFrame';
import { useImportSave } from './useImportSave';
import { usePreview } from './usePreview';

export function ImportPreview({ onDone, ...source }: PreviewProps): ReactElement {
  const { file } = source;
  const [updateStock, setUpdateStock] = useState(false);
  const [list, setList] = useState<FindingKind | 'items' | null>(null);
  const { layout, plan, addUp, choose, readBooksAgain, ...reading } = usePreview(file);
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
  const action = {
    label: plan ? t('importing.confirm', { count }) : t('importing.title'),
    disabled: count === 0,
    onPress: () => plan && void confirm(plan),
  };
  return (
    <PreviewFrame {...source} {...reading} title={t('importing.title')} action={action}>
      {plan && (
        <>
          <ClockWarning />
          <PlanSummary
            plan={plan}
            updateStock={updateStock}
            onUpdateStock={setUpdateStock}
            onOpen={setList}
          />
          {layout?.leftOut.map(({ what, names }) => (
            <Row
              key={what}
              icon="eye-off-outline"
              title={t(`importing.${what}LeftOut`)}
              detail={inOneLine(...names)}
            />
          ))}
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
        </>
      )}
    </PreviewFrame>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.lg } });
