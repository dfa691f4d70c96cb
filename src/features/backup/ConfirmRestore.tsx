import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { currentCounters, type Counter } from '@/domain/backup/numbering';
import { LARGE_JUMP } from '@/domain/backup/paper-number';
import { refuse } from '@/domain/problem';
import { recordNumber } from '@/domain/records/series';
import { t } from '@/i18n/t';
import { useBackSteps } from '@/platform/device/back';
import { Button } from '@/ui/controls/Button';
import { Folded } from '@/ui/controls/Folded';
import { TextField } from '@/ui/controls/TextField';
import { useForm } from '@/ui/hooks/useForm';
import { Problems } from '@/ui/layout/Banner';
import { Section } from '@/ui/layout/layout';
import { Screen } from '@/ui/layout/Screen';
import { Progress } from '@/ui/layout/states';
import { ConfirmDialog } from '@/ui/overlays/ConfirmDialog';
import { DiscardDialog } from '@/ui/overlays/DiscardDialog';
import { Facts, Muted } from '@/ui/text';

import type { Candidate, RestoreTarget } from './candidate';
import { WhatIsLost, WhatItHolds } from './CandidateFacts';
import {
  checkConfirmation,
  CONFIRMING_WORD,
  paperField,
  readPaper,
  sameField,
  withPaper,
  type Confirmation,
} from './confirmation';
import { CopyRecords } from './CopyRecords';
import { PaperNumbers } from './PaperNumbers';
import { restore } from './restore';
import { SameBusiness } from './SameBusiness';

interface Props {
  target: RestoreTarget;
  candidate: Candidate;
  onBack(): void;
  onRestored(nextPass: string): void;
  /** What else can be done with the copy. */
  children?: ReactNode;
}

/** Empty where no answer is far beyond the last number known. */
function largeJumpsInWords(asked: readonly Counter[], paper: readonly Counter[]): string {
  return asked
    .flatMap(({ key, highest }) => {
      const answer = paper.find((counter) => counter.key === key);
      if (!answer || answer.highest - highest <= LARGE_JUMP) return [];
      return t('backup.paper.jump', {
        last: recordNumber(answer, answer.highest),
        skipped: answer.highest - highest,
      });
    })
    .join('\n\n');
}

function NextNumbers({ series }: { series: readonly Counter[] }): ReactElement {
  return (
    <Section title={t('backup.paper.next')}>
      <Facts
        facts={currentCounters(series).map((counter) => [
          t(`common.kind.${counter.kind}`),
          recordNumber(counter, counter.nextNumber),
        ])}
      />
    </Section>
  );
}

export function ConfirmRestore({ target, candidate, onBack, onRestored, children }: Props): ReactElement {
  const { plan, source, summary } = candidate;
  const [asked, setAsked] = useState(plan.inUse);
  const [showing, setShowing] = useState<'records' | 'jumps' | 'leaving'>();
  const agreedJumps = useRef('');
  const form = useForm<Confirmation, string>({
    initialValues: {
      word: '',
      ...Object.fromEntries(plan.others.map((_, index) => [sameField(index), ''])),
      ...Object.fromEntries(plan.inUse.map((counter) => [paperField(counter), ''])),
    },
    submit: async (values) => {
      const paper = checkConfirmation(values, asked, plan);
      if (!paper.ok) return paper;
      if (['', agreedJumps.current].includes(largeJumpsInWords(asked, paper.value)))
        return restore(target, candidate, paper.value);
      setShowing('jumps');
      return refuse();
    },
    onDone: onRestored,
  });

  const close = (): void => setShowing(undefined);
  const goBack = (): void => {
    if (form.isSubmitting) return;
    if (form.dirty) setShowing('leaving');
    else onBack();
  };
  useBackSteps(1, goBack);

  const subtitle = typeof source === 'object' ? t(`backup.snapshots.${source.reason}`) : candidate.file.name;
  if (showing === 'records')
    return <CopyRecords connection={candidate.connection} subtitle={subtitle} onBack={close} />;

  const { paper } = readPaper(form.values, asked, plan);
  const jumps = largeJumpsInWords(asked, paper);
  const paperNumbers = (
    <PaperNumbers
      plan={plan}
      questions={asked.map((counter) => ({ counter, field: form.field(paperField(counter)) }))}
      onAdd={(counter) => {
        form.set({ [paperField(counter)]: '' });
        setAsked([...asked, counter]);
      }}
      onRemove={(counter) => setAsked(asked.filter((other) => other !== counter))}
    />
  );

  return (
    <Screen
      title={t('backup.restore')}
      subtitle={subtitle}
      onBack={goBack}
      footer={
        <>
          {(form.isSubmitting || form.problems.length > 0) && (
            <View style={styles.status}>
              {form.isSubmitting && <Progress label={t('backup.confirm.working')} />}
              <Problems problems={form.problems} />
            </View>
          )}
          <Button
            grow
            kind="main"
            label={t('backup.restore')}
            busy={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <WhatItHolds candidate={candidate}>
        {summary.passes + summary.otherRecords > 0 && (
          <Button
            kind="tonal"
            icon="book-open-outline"
            label={t('backup.confirm.records')}
            disabled={form.isSubmitting}
            onPress={() => setShowing('records')}
          />
        )}
        {children}
      </WhatItHolds>
      <WhatIsLost candidate={candidate} />
      {plan.needsPaper ? (
        <Section title={t('backup.paper.title')}>
          <Muted>{t('backup.paper.intro')}</Muted>
          {paperNumbers}
        </Section>
      ) : (
        <Folded
          label={t('backup.paper.elsewhere')}
          open={asked.some((counter) => form.values[paperField(counter)] || !plan.inUse.includes(counter))}
        >
          {paperNumbers}
        </Folded>
      )}
      {plan.others.map((other, index) => {
        const field = sameField(index);
        return (
          <SameBusiness
            key={field}
            other={other}
            backup={summary.business}
            answer={form.values[field] ? form.values[field] === 'yes' : undefined}
            error={form.errorOf(field)}
            onAnswer={(isSame) => form.set({ [field]: isSame ? 'yes' : 'no' })}
          />
        );
      })}
      <NextNumbers series={withPaper(plan, paper)} />
      <TextField
        required
        label={t('backup.confirm.typeWord', { word: CONFIRMING_WORD })}
        autoCapitalize="characters"
        returnKeyType="done"
        {...form.field('word')}
      />
      {showing === 'jumps' && (
        <ConfirmDialog
          title={t('backup.paper.jumpTitle')}
          body={jumps}
          confirm={t('backup.paper.jumpIsRight')}
          dismiss={t('common.leave.stay')}
          onConfirm={() => {
            agreedJumps.current = jumps;
            close();
            form.submit();
          }}
          onClose={close}
        />
      )}
      {showing === 'leaving' && <DiscardDialog onDiscard={onBack} onClose={close} />}
    </Screen>
  );
}

// Above the button, since the end of the form may be out of sight.
const styles = StyleSheet.create({ status: { width: '100%' } });
