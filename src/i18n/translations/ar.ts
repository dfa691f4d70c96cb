import audit from './ar/audit.json';
import backup from './ar/backup.json';
import camera from './ar/camera.json';
import common from './ar/common.json';
import counts from './ar/counts.json';
import device from './ar/device.json';
import exporting from './ar/exporting.json';
import gate from './ar/gate.json';
import history from './ar/history.json';
import importing from './ar/importing.json';
import inventory from './ar/inventory.json';
import lines from './ar/lines.json';
import parties from './ar/parties.json';
import passes from './ar/passes.json';
import printing from './ar/printing.json';
import records from './ar/records.json';
import reports from './ar/reports.json';
import returns from './ar/returns.json';
import sample from './ar/sample.json';
import scanning from './ar/scanning.json';
import settings from './ar/settings.json';
import stores from './ar/stores.json';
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
