import { backupFileName, timeInFileName } from '@/domain/backup/backup-file';

const at = new Date(2026, 2, 31, 17, 45, 2).getTime();

test('a backup’s name tells when it was made, also after a download has numbered it', () => {
  expect(timeInFileName(backupFileName('backup', at))).toBe(at);
  expect(timeInFileName(backupFileName('snapshot', at).replace('.db', ' (1).db'))).toBe(at);
});

test.each(['books.db', 'gate-pass-backup-2026-02-31-174502.db'])('%s tells no time', (name) => {
  expect(timeInFileName(name)).toBeNull();
});
