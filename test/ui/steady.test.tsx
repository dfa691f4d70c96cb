import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { steady } from '@/ui/steady';

test('a steady control calls its newest handler, and is drawn again only when it would look different', async () => {
  const drawn: string[] = [];
  const pressed: number[] = [];
  const Key = steady(function Key({ label, onPress }: { label: string; onPress(): void }) {
    drawn.push(label);
    return <Text onPress={onPress}>{label}</Text>;
  });
  await render(<Key label="Next" onPress={() => pressed.push(1)} />);
  await screen.rerender(<Key label="Next" onPress={() => pressed.push(2)} />);
  await fireEvent.press(screen.getByText('Next'));
  await screen.rerender(<Key label="Issue" onPress={() => pressed.push(3)} />);
  await fireEvent.press(screen.getByText('Issue'));
  expect({ drawn, pressed }).toEqual({ drawn: ['Next', 'Issue'], pressed: [2, 3] });
});
