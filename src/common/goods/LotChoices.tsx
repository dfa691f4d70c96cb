import { useState, type ReactElement } from 'react';

import { isExpired, type LotValues } from '@/domain/items/lots';
import { uniqueKey } from '@/domain/text';
import { t } from '@/i18n/t';
import { describeProblem } from '@/i18n/wording';
import { TextField } from '@/ui/controls/TextField';
import { ConfirmDialog } from '@/ui/overlays/ConfirmDialog';
import { Muted } from '@/ui/text';

import type { LotProps, OfferedLot } from './lot-props';
import { LotChoiceRow } from './LotChoiceRow';

/** A longer list is searched. */
const SHOWN = 12;

export function LotChoices({
  item,
  value,
  onChange,
  available = [],
  picked,
  day = '',
}: LotProps): ReactElement {
  const [search, setSearch] = useState('');
  const [asking, setAsking] = useState<OfferedLot>();
  const [confirmed, setConfirmed] = useState<string[]>([]);
  const bySerial = item.tracking === 'serial';

  const chosen = new Map(value.map((lot) => [uniqueKey(lot.code), lot]));
  const offered = new Map(available.map((lot) => [uniqueKey(lot.code), lot]));
  // A lot that was scanned but is not here is listed too, so that it can be taken off.
  for (const [key, { code }] of chosen)
    if (!offered.has(key)) offered.set(key, { code, expiresOn: null, quantity: 0 });
  const wanted = uniqueKey(search);
  const matches = [...offered].filter(([key]) => key.includes(wanted));
  const shown = matches.filter(([key], index) => index < SHOWN || chosen.has(key));

  function choose(code: string, choice: Partial<LotValues> | null): void {
    const before = chosen.get(uniqueKey(code));
    const others = value.filter((lot) => lot !== before);
    onChange(
      choice ? [...others, { expiredOk: confirmed.includes(code), ...before, ...choice, code }] : others,
    );
  }
  function confirm({ code }: OfferedLot): void {
    setConfirmed([...confirmed, code]);
    setAsking(undefined);
    if (bySerial || chosen.has(uniqueKey(code))) choose(code, { expiredOk: true });
  }
  function takeTyped(): void {
    const lot = wanted !== '' && offered.get(wanted);
    if (!lot || !bySerial) return;
    choose(lot.code, {});
    setSearch('');
  }

  return (
    <>
      {(bySerial || offered.size > SHOWN) && (
        <TextField
          label={t('lines.findLot')}
          autoCapitalize="characters"
          value={search}
          onChangeText={setSearch}
          onSubmitEditing={takeTyped}
        />
      )}
      {shown.map(([key, lot]) => {
        const choice = chosen.get(key);
        const barred = isExpired(lot.expiresOn, day) && !choice?.expiredOk && !confirmed.includes(lot.code);
        return (
          <LotChoiceRow
            key={key}
            item={item}
            lot={lot}
            day={day}
            choice={choice}
            picked={picked?.find(({ code }) => code === lot.code)?.quantity}
            onAsk={barred ? () => setAsking(lot) : undefined}
            onChoose={(next) => choose(lot.code, next)}
          />
        );
      })}
      {matches.length > shown.length && (
        <Muted>{t('lines.moreLots', { more: matches.length - shown.length })}</Muted>
      )}
      {asking?.expiresOn && (
        <ConfirmDialog
          danger
          title={t('lines.expiredTitle')}
          body={describeProblem({ code: 'lotExpired', lot: asking.code, day: asking.expiresOn })}
          confirm={t('lines.useExpired')}
          onConfirm={() => confirm(asking)}
          onClose={() => setAsking(undefined)}
        />
      )}
    </>
  );
}
