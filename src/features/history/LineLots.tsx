import { useState, type ReactElement } from 'react';

import type { RecordLine } from '@/data/records/history';
import { ONE } from '@/domain/quantity';
import type { LineLot } from '@/domain/records/record';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { Chip, ChipWrap } from '@/ui/controls/Chips';

const FIRST_LOTS = 8;
const MORE_LOTS = 100;

function describe({ id, code, quantity, expiresOn }: LineLot, line: RecordLine): string {
  const { unit } = line;
  const out = line.out === line.quantity ? undefined : line.lotsOut[id];
  return inOneLine(
    code,
    quantity !== ONE && quantity !== line.quantity && t('common.amount', { quantity, unit }),
    expiresOn && t('printing.paper.expires', { day: expiresOn }),
    out !== undefined &&
      (out === quantity ? t('reports.column.stillOut') : t('returns.out', { quantity: out, unit })),
  );
}

/** A line's batches or serial numbers, each of which opens its trace. On a loan that is partly back, they say which is out. */
export function LineLots({ line, lots }: { line: RecordLine; lots: readonly LineLot[] }): ReactElement {
  const navigation = useAppNavigation();
  const [shown, setShown] = useState(FIRST_LOTS);
  return (
    <ChipWrap>
      {lots.slice(0, shown).map((lot) => (
        <Chip
          key={lot.id}
          icon="tag-outline"
          label={describe(lot, line)}
          onPress={() => navigation.push('Lot', { id: lot.id })}
        />
      ))}
      {lots.length > shown && (
        <Chip
          label={t('lines.moreLots', { more: lots.length - shown })}
          onPress={() => setShown(shown + MORE_LOTS)}
        />
      )}
    </ChipWrap>
  );
}
