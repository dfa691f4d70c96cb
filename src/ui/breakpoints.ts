import { useWindowDimensions } from 'react-native';

const RAIL_WIDTH = 600;
const TWO_PANE_WIDTH = 840;

export function useBreakpoints(): { rail: boolean; twoPane: boolean } {
  const { width } = useWindowDimensions();
  return { rail: width >= RAIL_WIDTH, twoPane: width >= TWO_PANE_WIDTH };
}
