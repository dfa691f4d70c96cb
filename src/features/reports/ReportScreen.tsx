import type { ReactElement } from 'react';

import type { ScreenProps } from '@/routes';
import { useRail } from '@/ui/layout/breakpoints';
import { Screen } from '@/ui/layout/Screen';

import { ReportPane, type FrameProps } from './ReportPane';

function WholeScreen(props: FrameProps): ReactElement {
  return <Screen {...props} body="fill" />;
}

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  return <ReportPane choice={route.params} Frame={WholeScreen} wide={useRail()} />;
}
