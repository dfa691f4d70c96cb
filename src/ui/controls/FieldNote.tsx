import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';

import { useColors } from '../theme';

/** The words above a control, which has them as its own name for screen readers. */
export function FieldLabel({ text }: { text: string }): ReactElement {
  return (
    <Text variant="titleSmall" aria-hidden style={{ color: useColors().onSurfaceVariant }}>
      {text}
    </Text>
  );
}

/** The line under a control: its error, or else its hint. */
export function FieldNote({ error, hint }: { error?: string; hint?: string }): ReactElement | null {
  const colors = useColors();
  if (error !== undefined) {
    return (
      <Text variant="bodyMedium" role="alert" style={{ color: colors.error }}>
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
      {hint}
    </Text>
  ) : null;
}
