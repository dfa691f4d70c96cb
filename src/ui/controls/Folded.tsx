import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './Button';

/** Optional fields, out of the way until asked for. `open` unfolds them, for a value or an error within. */
export function Folded({
  label,
  open,
  children,
}: {
  label: string;
  open?: boolean;
  children: ReactNode;
}): ReactElement {
  const [opened, setOpened] = useState(false);
  if (open && !opened) setOpened(true);
  if (opened) return <>{children}</>;
  return (
    <Button
      kind="text"
      icon="chevron-down"
      label={label}
      onPress={() => setOpened(true)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
