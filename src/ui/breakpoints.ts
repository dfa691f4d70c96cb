import { useWindowDimensions } from 'react-native';

const RAIL_WIDTH = 600;
/** The smallest iPad, upright, is 744 wide. A phone on its side can be too, but its notch takes the room. */
const UPRIGHT_TABLET = { width: 740, height: 600 };
const WIDE_WIDTH = 840;

/** `twoPane` has room for a detail beside its list, and `wide` for a table there. */
export function useBreakpoints(): { rail: boolean; twoPane: boolean; wide: boolean } {
  const { width, height } = useWindowDimensions();
  const wide = width >= WIDE_WIDTH;
  const tablet = width >= UPRIGHT_TABLET.width && height >= UPRIGHT_TABLET.height;
  return { rail: width >= RAIL_WIDTH, twoPane: wide || tablet, wide };
}
