import type { ReactElement } from 'react';

import type { LotValues } from '@/domain/items/lots';

import type { LotProps, LotUpdate } from './lot-props';
import { SerialRun } from './SerialRun';

/** The last number or run is the one in the fields, so it counts even if Enter is never pressed. */
export function NewSerials({
  value,
  onChange,
  update,
  problems = [],
}: LotProps & { update: LotUpdate }): ReactElement {
  const earlier = value.slice(0, -1);
  const typing = value.at(-1) ?? { code: '' };
  const change = (changes: Partial<LotValues>): void =>
    update((lots) => [...lots.slice(0, -1), { code: '', ...lots.at(-1), ...changes }]);
  function next(): void {
    if (typing.code.trim() !== '') update((lots) => [...lots, { code: '' }]);
  }
  return (
    <SerialRun
      typing={typing}
      invalid={problems.some(({ lotIndex }) => lotIndex === earlier.length)}
      entered={earlier}
      onType={change}
      onEnter={next}
      onRemove={(lot) => onChange(value.filter((each) => each !== lot))}
    />
  );
}
