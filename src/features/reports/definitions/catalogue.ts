import { adjustments } from './adjustments';
import { dispatch } from './dispatch';
import { expiry } from './expiry';
import { jobWork } from './job-work';
import { ledger } from './ledger';
import { losses } from './losses';
import { notLeft } from './not-left';
import { register } from './register';
import { reorder } from './reorder';
import type { Report, ReportName } from './report';
import { returnables } from './returnables';
import { summary } from './summary';

export const REPORTS: Record<ReportName, Report> = {
  register,
  notLeft,
  summary,
  ledger,
  dispatch,
  returnables,
  jobWork,
  adjustments,
  losses,
  expiry,
  reorder,
};
