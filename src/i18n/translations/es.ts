import audit from './es/audit.json';
import backup from './es/backup.json';
import camera from './es/camera.json';
import common from './es/common.json';
import counts from './es/counts.json';
import device from './es/device.json';
import exporting from './es/exporting.json';
import gate from './es/gate.json';
import history from './es/history.json';
import importing from './es/importing.json';
import inventory from './es/inventory.json';
import lines from './es/lines.json';
import parties from './es/parties.json';
import passes from './es/passes.json';
import printing from './es/printing.json';
import records from './es/records.json';
import reports from './es/reports.json';
import returns from './es/returns.json';
import sample from './es/sample.json';
import scanning from './es/scanning.json';
import settings from './es/settings.json';
import stores from './es/stores.json';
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
