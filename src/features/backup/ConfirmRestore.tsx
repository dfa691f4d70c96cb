import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOCUMENT_KINDS, type DocumentKind } from '@/domain/document';
import { documentNumber } from '@/domain/series';
import { t } from '@/i18n/t';
import { useBackSteps } from '@/platform/device/back';
import { Problems } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Folded } from '@/ui/Folded';
import { Section } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Progress } from '@/ui/states';
import { Muted } from '@/ui/text';
import { TextField } from '@/ui/TextField';
import { useForm } from '@/ui/useForm';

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

const OTHER_KINDS = DOCUMENT_KINDS.filter((kind) => kind !== 'pass');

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

  const paperField = (kind: DocumentKind): ReactElement => {
    const counter = currentCounter(candidate, kind);
    const hint = counter?.highest
      ? t('backup.confirm.paperHint', { last: documentNumber(counter, counter.highest) })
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
