import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { FieldNote } from '@/ui/controls/FieldNote';
import { Row } from '@/ui/layout/Row';
import { RADIUS, space, useColors } from '@/ui/theme';

export interface Answering {
  /** Undefined until it is answered: a guess either way could leave the stock wrong. */
  answer: boolean | undefined;
  error?: string;
  onAnswer(answer: boolean): void;
}

interface Props extends Answering {
  text: string;
  yes: { title: string; detail?: string };
  no: { title: string; detail?: string };
}

/** A question that the books cannot answer themselves, with what each answer does. */
export function Question({ text, yes, no, answer, error, onAnswer }: Props): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.question}>
      <Text variant="titleMedium">{text}</Text>
      <View style={[styles.answers, { borderColor: error ? colors.error : colors.outline }]}>
        {[true, false].map((value) => (
          <Row
            key={String(value)}
            whole
            icon={value === answer ? 'radiobox-marked' : 'radiobox-blank'}
            selected={value === answer}
            onPress={() => onAnswer(value)}
            {...(value ? yes : no)}
          />
        ))}
      </View>
      <FieldNote error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: space.sm },
  answers: { borderWidth: 1, borderRadius: RADIUS, overflow: 'hidden' },
});
