import audit from './hi/audit.json';
import backup from './hi/backup.json';
import camera from './hi/camera.json';
import common from './hi/common.json';
import counts from './hi/counts.json';
import device from './hi/device.json';
import exporting from './hi/exporting.json';
import gate from './hi/gate.json';
import history from './hi/history.json';
import importing from './hi/importing.json';
import inventory from './hi/inventory.json';
import lines from './hi/lines.json';
import parties from './hi/parties.json';
import passes from './hi/passes.json';
import printing from './hi/printing.json';
import records from './hi/records.json';
import reports from './hi/reports.json';
import returns from './hi/returns.json';
import sample from './hi/sample.json';
import scanning from './hi/scanning.json';
import settings from './hi/settings.json';
import stores from './hi/stores.json';
import { joinParts } from './parts';

export default joinParts([
  audit,
  backup,
  camera,
  common,
  counts,
  device,
  exporting,
  gate,
  history,
  importing,
  inventory,
  lines,
  parties,
  passes,
  printing,
  records,
  reports,
  returns,
  sample,
  scanning,
  settings,
  stores,
]);
