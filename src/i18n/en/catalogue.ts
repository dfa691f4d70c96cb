import type { Problem } from '@/domain/problem';

import { audit } from './audit';
import { backup, backupProblems } from './backup';
import { camera } from './camera';
import { common, coreProblems } from './common';
import { counts } from './counts';
import { device, deviceProblems } from './device';
import { exporting } from './exporting';
import { gate, gateProblems } from './gate';
import { history } from './history';
import { importing, importingProblems } from './importing';
import { inventory, inventoryProblems } from './inventory';
import { lines } from './lines';
import { parties, partiesProblems } from './parties';
import { passes } from './passes';
import { printing, printingProblems } from './printing';
import { records, recordsProblems } from './records';
import { reports, reportsProblems } from './reports';
import { returns } from './returns';
import { sample } from './sample';
import { scanning } from './scanning';
import { settings } from './settings';
import { stores, storesProblems } from './stores';

const problems = {
  ...coreProblems,
  ...inventoryProblems,
  ...backupProblems,
  ...importingProblems,
  ...printingProblems,
  ...reportsProblems,
  ...deviceProblems,
  ...gateProblems,
  ...partiesProblems,
  ...recordsProblems,
  ...storesProblems,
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
  audit,
  camera,
  gate,
  lines,
  parties,
  records,
  scanning,
  stores,
  problems,
};
