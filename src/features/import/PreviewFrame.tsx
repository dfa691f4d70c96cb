import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Imported } from '@/data/import/import';
import type { Finding } from '@/domain/import/findings';
import type { Problem } from '@/domain/problem';
import { t } from '@/i18n/t';
import { describeProblem } from '@/i18n/wording';
import type { SourceFile } from '@/spreadsheets/read-file';
import { Button } from '@/ui/controls/Button';
import { Icon } from '@/ui/controls/Icon';
import { IconButton } from '@/ui/controls/IconButton';
import { useAnnouncement } from '@/ui/hooks/useAnnouncement';
import { Problems } from '@/ui/layout/Banner';
import { Section } from '@/ui/layout/layout';
import { Row } from '@/ui/layout/Row';
import { Screen } from '@/ui/layout/Screen';
import { Progress } from '@/ui/layout/states';
import { ActionMenu } from '@/ui/overlays/ActionMenu';
import { space } from '@/ui/theme';

import type { Choice } from './choices';

export interface PreviewProps {
  file: SourceFile;
  onChoose(): void;
  onDone(imported: Imported, findings: readonly Finding[]): void;
}

interface Props extends Omit<PreviewProps, 'onDone'> {
  title: string;
  action: { label: string; disabled: boolean; onPress(): void };
  choices: Choice[];
  problems: Problem[];
  /** How far the check of the rows has come, from 0 to 1, once it has begun. */
  done?: number;
  /** What the import would do, once that is known. */
  children?: ReactNode;
}

const OPENS = <Icon name="menu-down" />;

/** What the file leaves in doubt, with each answer one tap away. */
function Question({ title, options, answers = options }: Choice & { title: string }): ReactElement {
  useAnnouncement(title);
  return (
    <View aria-live="polite">
      <Section inset title={title}>
        {answers.map(({ label, detail, onPress }, index) => (
          <Row key={index} icon="radiobox-blank" title={label} detail={detail} onPress={onPress} />
        ))}
      </Section>
    </View>
  );
}

/** Shows what is chosen, unless that is still in question, and opens the options. */
function ChoiceRow({ label, options, question }: Choice): ReactElement {
  const choices = options.map((option) => ({ ...option, selected: option.selected && !question }));
  const chosen = choices.flatMap((option) => (option.selected ? option.label : [])).join(', ');
  const row = (open: () => void): ReactElement => (
    <Row title={label} detail={chosen || t('importing.layout.unanswered')} end={OPENS} onPress={open} />
  );
  return <ActionMenu label={label} choices={choices} anchor={row} />;
}

/** What every preview has around its plan: the question or problem that holds it up, and how the file is read. */
export function PreviewFrame(props: Props): ReactElement {
  const { file, onChoose, title, action, choices, problems, done, children } = props;
  const [showsAll, setShowsAll] = useState(false);
  const shown = choices.filter(({ rare }) => showsAll || !rare);
  const asked = choices.find(({ question }) => question);
  const isUnreadable = !asked && problems.length > 0;
  const step = t(done === undefined ? 'importing.reading' : 'importing.checking');
  const another = { label: t('importing.chooseAnother'), onPress: onChoose };
  return (
    <Screen
      title={title}
      subtitle={file.name}
      body="rows"
      actions={!isUnreadable && <IconButton icon="folder-open-outline" {...another} />}
      footer={<Button grow kind="main" {...(isUnreadable ? another : action)} />}
    >
      {children}
      {asked?.question && <Question title={describeProblem(asked.question)} {...asked} />}
      {!children && !asked && (
        <View style={styles.waiting}>
          {isUnreadable ? <Problems problems={problems} /> : <Progress label={step} done={done} />}
        </View>
      )}
      {choices.length > 1 && (
        <Section inset title={t('importing.layout.title')}>
          {shown.map((choice) => (
            <ChoiceRow key={choice.label} {...choice} />
          ))}
          {shown.length < choices.length && (
            <Row icon="chevron-down" title={t('importing.layout.more')} onPress={() => setShowsAll(true)} />
          )}
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ waiting: { padding: space.lg } });
