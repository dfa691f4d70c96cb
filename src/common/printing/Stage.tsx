import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Screen } from '@/ui/layout/Screen';
import { Overlay } from '@/ui/overlays/Overlay';
import { useColors } from '@/ui/theme';

interface Size {
  width: number;
  height: number;
}

interface Props {
  title: string;
  subtitle: string;
  footer?: ReactNode;
  onClose(): void;
  children(room: Size): ReactNode;
}

/** The whole screen for something that takes its own gestures. A dialog would scroll under them. */
export function Stage({ title, subtitle, footer, onClose, children }: Props): ReactElement {
  const colors = useColors();
  const whole = useWindowDimensions();
  const [room, setRoom] = useState<Size>(whole);
  return (
    <Overlay title={title} onClose={onClose}>
      <Screen title={title} subtitle={subtitle} body="fill" footer={footer} onBack={onClose}>
        <View
          style={[styles.stage, { backgroundColor: colors.surfaceVariant }]}
          onLayout={(event) => setRoom(event.nativeEvent.layout)}
        >
          {children(room)}
        </View>
      </Screen>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
