export type BackupProblem =
  | { code: 'backupEmpty' }
  | { code: 'notABackup' }
  | { code: 'backupTruncated' }
  | { code: 'backupDamaged' }
  | { code: 'backupOfOtherApp' }
  | { code: 'backupNewer' }
  | { code: 'backupAltered' }
  | { code: 'backupWithoutBusiness' }
  | { code: 'backupDisagrees'; finding: string }
  | { code: 'backupFailedCheck' }
  | { code: 'snapshotFailed' }
  | { code: 'sampleNotKept' }
  | { code: 'restoreNotConfirmed'; word: string }
  | { code: 'notADocumentNumber'; example: string }
  | { code: 'belowBackup'; last: string };
