import type { ReactElement } from 'react';

import { t } from '@/i18n/t';
import { useBreakpoints } from '@/ui/breakpoints';
import { Screen } from '@/ui/Screen';

import type { ScreenProps } from '../routes';
import { ReportPane } from './ReportPane';

export function ReportScreen({ route: { params } }: ScreenProps<'Report'>): ReactElement {
  return (
    <Screen title={t(`reports.${params.name}.title`)} body="fill">
      <ReportPane choice={params} wide={useBreakpoints().twoPane} />
    </Screen>
  );
}
