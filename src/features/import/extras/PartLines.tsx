import type { ReactElement } from 'react';

import type { Placed } from '@/domain/import/extras/placing';
import type { CheckedItem } from '@/domain/items/item';
import { inOneLine } from '@/i18n/bidi';
import { formatDay, formatNumber } from '@/i18n/format';
import { t } from '@/i18n/t';
import { Muted } from '@/ui/text';

const SHOWN_PARTS = 3;

export const packLabels = ({ packs = [], unit }: CheckedItem): string[] =>
  packs.map(({ name, size }) => `${name} = ${t('common.amount', { quantity: size, unit: unit.code })}`);

/** An item's first few lots and stores. */
export function PartLines({ parts, unit }: { parts: Placed[]; unit: string }): ReactElement[] {
  const named = parts.filter(({ store, code }) => code || (store && parts.length > 1));
  const lines = named
    .slice(0, SHOWN_PARTS)
    .map(({ store, code, expiresOn, quantity }) =>
      inOneLine(store, code, expiresOn && formatDay(expiresOn), t('common.amount', { quantity, unit })),
    );
  if (named.length > SHOWN_PARTS) lines.push(`+${formatNumber(named.length - SHOWN_PARTS)}`);
  return lines.map((line, at) => (
    <Muted key={at} variant="bodySmall">
      {line}
    </Muted>
  ));
}
