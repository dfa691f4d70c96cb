import type { ReactElement } from 'react';

import type { OutLine } from '@/domain/records/returns';
import { t } from '@/i18n/t';
import { Chip, ChipWrap } from '@/ui/controls/Chips';
import { ActionMenu } from '@/ui/overlays/ActionMenu';

/** Starts job work on a line, and asks which where there are several. */
export function WorkChip({
  out,
  onLine,
}: {
  out: readonly OutLine[];
  onLine(line: OutLine): void;
}): ReactElement {
  const chip = (onPress: () => void): ReactElement => (
    <ChipWrap>
      <Chip icon="swap-horizontal" label={t('returns.work.title')} onPress={onPress} />
    </ChipWrap>
  );
  const [only, another] = out;
  if (only && !another) return chip(() => onLine(only));
  return (
    <ActionMenu
      label={t('returns.work.which')}
      anchor={chip}
      choices={out.map((line) => ({
        label: line.name,
        detail: t('returns.out', { quantity: line.quantity, unit: line.unit.code }),
        onPress: () => onLine(line),
      }))}
    />
  );
}
