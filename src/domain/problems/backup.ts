export type BackupProblem =
  | { code: 'backupEmpty' }
  | { code: 'notABackup' }
  | { code: 'backupTruncated' }
  | { code: 'backupDamaged' }
  | { code: 'backupOfOtherApp' }
  | { code: 'backupNewer' }
  | { code: 'backupAltered' }
  | { code: 'backupWithoutBusiness' }
  | { code: 'snapshotFailed' }
  | { code: 'sampleNotKept' }
  | { code: 'businessUnanswered' }
  | { code: 'restoreNotConfirmed'; word: string }
  | { code: 'notALastNumber'; prefix: string }
  | { code: 'prefixListed'; prefix: string }
  | { code: 'belowKnownNumber'; last: string };
