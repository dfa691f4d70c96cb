import type { Screens } from '@/routes';

import type { ReportChoice } from './definitions/report';
import { ReportScreen } from './ReportScreen';

export interface ReportsRoutes {
  Report: ReportChoice;
}

export const reportsScreens: Screens<ReportsRoutes> = { Report: () => ReportScreen };
