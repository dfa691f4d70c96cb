import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { PAD } from '@/domain/records/signature';
import { useColors } from '@/ui/theme';

/** Fills its parent, which has the pad's proportions. */
export function SignatureInk({ path, weight }: { path: string; weight: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${PAD.width} ${PAD.height}`}>
      <Path
        d={path}
        fill="none"
        stroke={colors.onSurface}
        strokeWidth={weight}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
