import { describeExit } from '@/common/gate/GateEntries';
import type { Scan } from '@/data/guard/scans';
import type { Verdict } from '@/domain/gate/verdict';
import { t } from '@/i18n/t';
import type { signals } from '@/ui/theme';

/** As on the road: a circle lets go, an octagon stops, and a triangle says to ask first. */
export const SIGNAL_ICONS = { go: 'check-circle', stop: 'close-octagon', ask: 'alert' } as const;

export const VERDICT_SIGNALS: Record<Verdict, keyof typeof signals> = {
  genuine: 'go',
  alreadyLeft: 'stop',
  replaced: 'stop',
  notFromStore: 'stop',
  altered: 'stop',
  tooOld: 'ask',
  future: 'ask',
  unsigned: 'ask',
  notAPass: 'ask',
};

export function explainVerdict({ verdict, left, replacedBy, pass, at }: Scan): string {
  if (verdict === 'alreadyLeft') return left ? describeExit(left) : '';
  return t(`gate.why.${verdict}`, { number: replacedBy ?? '', hours: pass?.from.hours ?? 0, at });
}
