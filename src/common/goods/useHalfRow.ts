import { useWindowDimensions, type ViewStyle } from 'react-native';

/** For each of two fields in a row that wraps. They stand one above the other where large text would not fit. */
export function useHalfRow(leastWidth: number): ViewStyle {
  return { flexGrow: 1, flexShrink: 1, flexBasis: leastWidth * useWindowDimensions().fontScale };
}
