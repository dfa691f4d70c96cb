import type { Screens } from '../routes';

export interface BackupRoutes {
  Backup: undefined;
  Restore: undefined;
  CheckBooks: undefined;
}

export const backupScreens: Screens<BackupRoutes> = {};
