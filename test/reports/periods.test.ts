import { execFileSync } from 'node:child_process';
import path from 'node:path';

test.each([
  ['Asia/Kolkata', '2026-03-31', [330, 330]],
  ['America/New_York', '2026-11-01', [-240, -300]],
  // Midnight never came on this day, and on the next one the last hour came twice.
  ['America/Sao_Paulo', '2018-11-04', [-180, -120]],
  ['America/Sao_Paulo', '2019-02-17', [-120, -180]],
  ['Australia/Lord_Howe', '2026-10-04', [630, 660]],
])('in %s around %s, with the clock set back, periods balance and join', (TZ, day, offsets) => {
  const script = path.join(__dirname, 'period-property.ts');
  const output = execFileSync(process.execPath, ['--import', 'tsx', script, day], {
    env: { ...process.env, TZ },
    encoding: 'utf8',
  });
  expect(JSON.parse(output)).toEqual({ checked: 40, offsets });
});
