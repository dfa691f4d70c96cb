import type { Screens } from '../routes';
import type { ReportChoice } from './definitions/report';
import { ReportScreen } from './ReportScreen';
import { VerifyScreen } from './VerifyScreen';

export interface ReportsRoutes {
  Report: ReportChoice;
  Verify: undefined;
}

export const reportsScreens: Screens<ReportsRoutes> = { Report: ReportScreen, Verify: VerifyScreen };
