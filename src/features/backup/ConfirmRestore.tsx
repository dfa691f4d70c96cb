import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RECORD_KINDS, type RecordKind } from '@/domain/records/record';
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
import { Muted } from '@/ui/text';

import type { Candidate, RestoreTarget } from './candidate';
import { CandidateFacts } from './CandidateFacts';
import { checkConfirmation, CONFIRMING_WORD, currentCounter, EMPTY_CONFIRMATION } from './confirmation';
import { restore } from './restore';

interface Props {
  target: RestoreTarget;
  candidate: Candidate;
  onBack(): void;
  onRestored(nextPass: string): void;
}

const OTHER_KINDS = RECORD_KINDS.filter((kind) => kind !== 'pass');

export function ConfirmRestore({ target, candidate, onBack, onRestored }: Props): ReactElement {
  const form = useForm({
    initialValues: EMPTY_CONFIRMATION,
    submit: async (values) => {
      const paper = checkConfirmation(values, candidate);
      return paper.ok ? restore(target, candidate, paper.value) : paper;
    },
    onDone: onRestored,
  });

  const goBack = (): void => void (form.isSubmitting || onBack());
  useBackSteps(1, goBack);

  const paperField = (kind: RecordKind): ReactElement => {
    const counter = currentCounter(candidate, kind);
    const hint = counter?.highest
      ? t('backup.confirm.paperHint', { last: recordNumber(counter, counter.highest) })
      : t('backup.confirm.paperHintNone');
    return (
      <TextField
        key={kind}
        label={t(`backup.confirm.paperLabel.${kind}`)}
        required={kind === 'pass'}
        hint={hint}
        autoCapitalize="characters"
        {...form.field(kind)}
      />
    );
  };

  return (
    <Screen
      title={t('backup.restore')}
      subtitle={candidate.snapshot ? t(`backup.snapshots.${candidate.snapshot.reason}`) : candidate.name}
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
      <CandidateFacts candidate={candidate} />
      {candidate.needsPaper && (
        <Section title={t('backup.confirm.paper')}>
          <Muted>{t('backup.confirm.paperIntro')}</Muted>
          {paperField('pass')}
          <Folded label={t('backup.confirm.paperOthers')} open={OTHER_KINDS.some(form.errorOf)}>
            {OTHER_KINDS.map(paperField)}
          </Folded>
        </Section>
      )}
      <TextField
        required
        label={t('backup.confirm.typeWord', { word: CONFIRMING_WORD })}
        autoCapitalize="characters"
        returnKeyType="done"
        {...form.field('word')}
      />
    </Screen>
  );
}

// Above the button, since the end of the form may be out of sight.
const styles = StyleSheet.create({ status: { width: '100%' } });
