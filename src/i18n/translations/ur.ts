import { joinParts } from './parts';
import audit from './ur/audit.json';
import backup from './ur/backup.json';
import camera from './ur/camera.json';
import common from './ur/common.json';
import counts from './ur/counts.json';
import device from './ur/device.json';
import exporting from './ur/exporting.json';
import gate from './ur/gate.json';
import history from './ur/history.json';
import importing from './ur/importing.json';
import inventory from './ur/inventory.json';
import lines from './ur/lines.json';
import parties from './ur/parties.json';
import passes from './ur/passes.json';
import printing from './ur/printing.json';
import records from './ur/records.json';
import reports from './ur/reports.json';
import returns from './ur/returns.json';
import sample from './ur/sample.json';
import scanning from './ur/scanning.json';
import settings from './ur/settings.json';
import stores from './ur/stores.json';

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
