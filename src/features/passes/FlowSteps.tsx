import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';

import type { Draft } from '@/domain/draft';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { useBackSteps } from '@/platform/back';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Screen } from '@/ui/Screen';

import { LineEditor } from '../lines/LineEditor';
import { usePrintDocument } from '../printing/usePrintDocument';
import { useAppNavigation } from '../routes';
import { DiscardDraftDialog } from './DiscardDraftDialog';
import { FlowNotes } from './FlowNotes';
import { HeaderStep } from './HeaderStep';
import { ReviewStep } from './ReviewStep';
import { StepPage } from './StepPage';
import { StepStrip } from './StepStrip';
import { HEADER, ITEMS, useFlow, type Finish } from './useFlow';
import { useSettled } from './useSettled';

export function FlowSteps({ draft, command }: { draft: Draft; command: Finish }): ReactElement {
  const { kind, token } = draft;
  const navigation = useAppNavigation();
  const printDocument = usePrintDocument();
  const flow = useFlow(draft, command);
  const { step, form, lines, checked } = flow;
  const [discarding, setDiscarding] = useState(false);
  const settled = useSettled(checked !== null);
  useBackSteps(useIsFocused() ? step : 0, flow.back);

  const replacedId = flow.replaced?.id;
  const number = flow.replaced?.pass.ok ? flow.replaced.pass.value.number : undefined;
  const replaces = useMemo(
    () => (replacedId && number ? { id: replacedId, number } : null),
    [replacedId, number],
  );
  const reissuing = replaces && (
    <Banner icon="file-replace-outline" text={t('passes.reissue.pending', { number: replaces.number })} />
  );

  async function finish(print: boolean): Promise<void> {
    const recorded = await flow.finish();
    if (!recorded) return;
    // Replaced and not pushed, so that Back cannot reopen a finished document's steps.
    navigation.replace('Document', { id: recorded.id });
    if (print) await printDocument(recorded.id);
  }

  const footer = checked ? (
    <>
      <Button
        grow
        label={t(`passes.${kind}.finish`)}
        disabled={flow.busy || !settled}
        onPress={() => void finish(false)}
      />
      <Button
        grow
        kind="main"
        icon="printer"
        label={t(`passes.${kind}.finishAndPrint`)}
        busy={flow.busy}
        disabled={!settled}
        onPress={() => void finish(true)}
      />
    </>
  ) : (
    <Button grow kind="main" label={t('common.next')} onPress={flow.next} />
  );
  const { partyName, partyCompany } = form.values;
  const summary = inOneLine(partyName, t('common.lines', { count: lines.values.length }));

  return (
    <Screen
      body="fill"
      title={t(`passes.${kind}.title`)}
      subtitle={step === ITEMS ? summary : undefined}
      onBack={step === HEADER ? undefined : flow.back}
      actions={
        <IconButton
          icon="delete-outline"
          label={t('passes.drafts.discard')}
          disabled={flow.busy}
          onPress={() => setDiscarding(true)}
        />
      }
      footer={footer}
    >
      <StepStrip
        step={step}
        names={[t(`passes.${kind}.party`), t('passes.steps.items'), t('passes.steps.review')]}
      />
      {step === HEADER && (
        <StepPage>
          {reissuing}
          <HeaderStep kind={kind} form={form} />
        </StepPage>
      )}
      {step === ITEMS && (
        <LineEditor
          party={{ kind, partyName, partyCompany }}
          lines={lines}
          scans={flow.scans}
          strict={flow.strict}
        />
      )}
      {checked && (
        <StepPage>
          {reissuing}
          <ReviewStep kind={kind} checked={checked} replaces={replaces} unknown={flow.scans.unknown} />
        </StepPage>
      )}
      <FlowNotes kind={kind} flow={flow} />
      {discarding && (
        <DiscardDraftDialog
          token={token}
          onClose={() => setDiscarding(false)}
          onDiscarded={() => {
            flow.abandon();
            navigation.goBack();
          }}
        />
      )}
    </Screen>
  );
}
