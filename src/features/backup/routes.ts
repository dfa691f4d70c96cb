import type { Screens } from '@/routes';

import { BackupScreen } from './BackupScreen';
import { CheckBooksScreen } from './CheckBooksScreen';
import { RestoreScreen } from './RestoreScreen';

export interface BackupRoutes {
  Backup: undefined;
  Restore: undefined;
  CheckBooks: undefined;
}

export const backupScreens: Screens<BackupRoutes> = {
  Backup: () => BackupScreen,
  Restore: () => RestoreScreen,
  CheckBooks: () => CheckBooksScreen,
};
