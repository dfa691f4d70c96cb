import { useMemo, useState, type ReactElement } from 'react';

import { LineEditor } from '@/common/lines/LineEditor';
import { ScanArea } from '@/common/scanning/ScanArea';
import { UnseenScanBox } from '@/common/scanning/UnseenScanBox';
import { getStoreChoice } from '@/data/stores/stores';
import { isBlank, type Draft } from '@/domain/records/draft';
import { kindHas } from '@/domain/records/kinds';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { useCramped } from '@/ui/hooks/useCramped';
import { Banner } from '@/ui/layout/Banner';
import { Screen } from '@/ui/layout/Screen';
import { useSteady } from '@/ui/steady';

import { DiscardDraftDialog } from './drafts/DiscardDraftDialog';
import { FinishButtons } from './FinishButtons';
import { FlowNotes } from './FlowNotes';
import { splitValues, wordsFor } from './header/header-values';
import { HeaderStep } from './header/HeaderStep';
import { ReviewStep } from './review/ReviewStep';
import { StepStrip } from './StepStrip';
import { HEADER, ITEMS, useFlow, type Finish } from './useFlow';
import { useLeaveFlow } from './useLeaveFlow';
import { useStepBack } from './useStepBack';

export function FlowSteps({ draft, command }: { draft: Draft; command: Finish }): ReactElement {
  const { kind, token } = draft;
  const leave = useLeaveFlow();
  const flow = useFlow(draft, command);
  const { step, form, lines, checked } = flow;
  const [discarding, setDiscarding] = useState(false);
  const answer = useSteady(flow.answer);
  useStepBack(step, flow.back);

  const replacedId = flow.replaced?.id;
  const mistaken = flow.replaced?.pass.ok ? flow.replaced.pass.value : undefined;
  const number = mistaken?.number;
  const replaces = useMemo(
    () => (replacedId && number ? { id: replacedId, number } : null),
    [replacedId, number],
  );
  const reissuing = replaces && (
    <>
      <Banner icon="file-replace-outline" text={t('passes.reissue.pending', { number: replaces.number })} />
      {mistaken?.partlySettled && <Banner text={t('passes.stillOut', { number: replaces.number })} />}
    </>
  );

  // Above a keyboard there is room for the matches or for Next, and whoever is searching wants the matches.
  const searching = useCramped() && step === ITEMS && flow.scans.search !== '';
  const next = !searching && <Button grow kind="main" label={t('common.next')} onPress={flow.next} />;
  const blank = isBlank({ ...splitValues(form.values), lines: lines.values, unknown: flow.scans.unknown });
  const { partyName, partyCompany } = form.values;
  const stores = useRead(getStoreChoice).data?.stores ?? [];
  const store = stores.length > 1 && stores.find(({ id }) => id === lines.rules.storeId)?.name;
  const summary = inOneLine(store, t('common.lines', { count: lines.values.length }), partyName);

  return (
    <ScanArea scanner={flow.scans.scanner}>
      <Screen
        body="fill"
        title={t(`passes.${kind}.title`)}
        subtitle={step === HEADER ? undefined : summary}
        onBack={step === HEADER ? undefined : flow.back}
        actions={
          !blank && (
            <IconButton
              icon="delete-outline"
              label={t('passes.drafts.discard')}
              disabled={flow.busy}
              onPress={() => setDiscarding(true)}
            />
          )
        }
        footer={checked ? <FinishButtons kind={wordsFor(kind)} flow={flow} /> : next}
      >
        <StepStrip
          step={step}
          names={[t(`passes.${kind}.party`), t('passes.steps.items'), t('passes.steps.review')]}
        />
        {step === HEADER && <HeaderStep kind={kind} form={form} notice={reissuing} />}
        {step === ITEMS && (
          <LineEditor
            party={kindHas(kind, 'betweenStores') ? null : { kind, partyName, partyCompany }}
            released={mistaken?.released}
            lines={lines}
            scans={flow.scans}
            strict={flow.strict}
          />
        )}
        {step !== ITEMS && <UnseenScanBox key={step} amongFields={step === HEADER} />}
        {checked && (
          <ReviewStep
            kind={kind}
            checked={checked}
            replaces={replaces}
            answers={flow.answers}
            onAnswer={answer}
            unknown={flow.scans.unknown}
            notice={reissuing}
          />
        )}
        <FlowNotes flow={flow} />
        {discarding && (
          <DiscardDraftDialog
            token={token}
            onClose={() => setDiscarding(false)}
            onDiscarded={() => {
              flow.abandon();
              void leave();
            }}
          />
        )}
      </Screen>
    </ScanArea>
  );
}
