import { execFileSync } from 'node:child_process';
import path from 'node:path';

test('a pass at 00:30 on 1 December in Kolkata is still of that day in Dubai', () => {
  const script = path.join(__dirname, 'move-zone.ts');
  const seen = execFileSync(process.execPath, ['--import', 'tsx', script], { encoding: 'utf8' });
  expect(JSON.parse(seen)).toEqual({ today: '2026-11-30', november: [], december: ['GP-00001'] });
});
