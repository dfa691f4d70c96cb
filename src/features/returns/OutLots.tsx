import { useState, type ReactElement } from 'react';

import { AmountField } from '@/common/goods/AmountField';
import { describeExpiry, lotName } from '@/common/goods/goods-words';
import type { GoodsValues } from '@/domain/items/lots';
import type { OutLine } from '@/domain/records/returns';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { Chip, ChipWrap } from '@/ui/controls/Chips';
import { useToday } from '@/ui/hooks/useToday';

import { isSerial, withLot } from './goods-back';

const FIRST_SERIALS = 24;

interface Props {
  line: OutLine;
  value: GoodsValues;
  onChange(value: GoodsValues): void;
}

/** The serial numbers that are out on a line, to tick, and a field for each of its batches. */
export function OutLots({ line, value, onChange }: Props): ReactElement {
  const today = useToday();
  const [showAll, setShowAll] = useState(false);
  const { lots = [] } = line;
  const typed = new Map(value.lots?.map((lot) => [lot.code, lot]));
  const serials = lots.filter((lot) => isSerial(line, lot));
  const shown = serials.filter(({ code }, index) => showAll || index < FIRST_SERIALS || typed.has(code));
  const batches = lots.filter((lot) => !isSerial(line, lot));
  return (
    <>
      {serials.length > 0 && (
        <ChipWrap>
          {shown.map(({ code }) => (
            <Chip
              key={code}
              icon={typed.has(code) ? 'checkbox-marked' : 'checkbox-blank-outline'}
              label={code}
              selected={typed.has(code)}
              onPress={() => onChange(withLot(value, code, typed.has(code) ? null : {}))}
            />
          ))}
          {shown.length < serials.length && (
            <Chip
              icon="chevron-down"
              label={t('lines.moreLots', { more: serials.length - shown.length })}
              onPress={() => setShowAll(true)}
            />
          )}
        </ChipWrap>
      )}
      {batches.map(({ code, quantity, expiresOn }) => (
        <AmountField
          key={code}
          label={t('passes.lines.quantity', { item: lotName(code) })}
          hint={inOneLine(
            t('returns.out', { quantity, unit: line.unit.code }),
            describeExpiry(expiresOn, today),
          )}
          item={line}
          value={typed.get(code) ?? {}}
          onChange={(changes) => onChange(withLot(value, code, changes))}
        />
      ))}
    </>
  );
}
