import type { Problem } from '@/domain/problem';

import { backup, backupProblems } from './backup';
import { common, coreProblems } from './common';
import { counts } from './counts';
import { device, deviceProblems } from './device';
import { exporting } from './exporting';
import { history } from './history';
import { importing, importingProblems } from './importing';
import { inventory, inventoryProblems } from './inventory';
import { passes } from './passes';
import { printing, printingProblems } from './printing';
import { reports, reportsProblems } from './reports';
import { returns, returnsProblems } from './returns';
import { sample } from './sample';
import { settings } from './settings';

const problems = {
  ...coreProblems,
  ...inventoryProblems,
  ...returnsProblems,
  ...backupProblems,
  ...importingProblems,
  ...printingProblems,
  ...reportsProblems,
  ...deviceProblems,
} satisfies Record<Problem['code'], string>;

export const en = {
  common,
  inventory,
  passes,
  history,
  returns,
  counts,
  reports,
  printing,
  importing,
  exporting,
  backup,
  settings,
  sample,
  device,
  problems,
};
