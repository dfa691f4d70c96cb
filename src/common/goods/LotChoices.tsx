import { useState, type ReactElement } from 'react';

import { isExpired, type LotValues } from '@/domain/items/lots';
import { serialRange } from '@/domain/items/serials';
import { uniqueKey } from '@/domain/text';
import { t } from '@/i18n/t';
import { describeProblem } from '@/i18n/wording';
import { TextField } from '@/ui/controls/TextField';
import { ConfirmDialog } from '@/ui/overlays/ConfirmDialog';
import { Muted } from '@/ui/text';

import type { LotProps, OfferedLot } from './lot-props';
import { LotChoiceRow } from './LotChoiceRow';
import { SerialRun } from './SerialRun';

/** A longer list is searched. */
const SHOWN = 12;

function keysInRun({ code, through = '' }: LotValues): string[] {
  const run = serialRange(code.trim(), through.trim());
  return run.ok ? run.value.map(uniqueKey) : [];
}

export function LotChoices({
  item,
  value,
  onChange,
  available = [],
  picked,
  day = '',
  expiredOk = false,
}: LotProps): ReactElement {
  const [typing, setTyping] = useState<LotValues>({ code: '' });
  const [asking, setAsking] = useState<OfferedLot>();
  const [confirmed, setConfirmed] = useState<string[]>([]);
  const mayGo = (code: string): boolean => expiredOk || confirmed.includes(code);
  const bySerial = item.tracking === 'serial';

  const runs = value.filter(({ through }) => through);
  const inRuns = new Set(runs.flatMap(keysInRun));
  const chosen = new Map(value.filter(({ through }) => !through).map((lot) => [uniqueKey(lot.code), lot]));
  const offered = new Map(available.map((lot) => [uniqueKey(lot.code), lot]));
  // A lot that was scanned but is not here is listed too, so that it can be taken off.
  for (const [key, { code }] of chosen)
    if (!offered.has(key)) offered.set(key, { code, expiresOn: null, quantity: 0 });
  const wanted = uniqueKey(typing.code);
  const matches = [...offered].filter(
    ([key]) => !typing.through && key.includes(wanted) && (chosen.has(key) || !inRuns.has(key)),
  );
  const shown = matches.filter(([key], index) => index < SHOWN || chosen.has(key));

  function choose(code: string, choice: Partial<LotValues> | null): void {
    const before = chosen.get(uniqueKey(code));
    const others = value.filter((lot) => lot !== before);
    onChange(choice ? [...others, { expiredOk: mayGo(code), ...before, ...choice, code }] : others);
  }
  function confirm({ code }: OfferedLot): void {
    setConfirmed([...confirmed, code]);
    setAsking(undefined);
    if (bySerial || chosen.has(uniqueKey(code))) choose(code, { expiredOk: true });
  }
  const beingTyped = runs
    .filter(({ code, through }) => code === typing.code && through === typing.through)
    .pop();
  // A run counts as it is typed, so that it is not lost if Enter is never pressed.
  function type(changes: Partial<LotValues>): void {
    const next = { ...typing, ...changes };
    setTyping(next);
    if (beingTyped || next.through)
      onChange([...value.filter((lot) => lot !== beingTyped), ...(next.through ? [next] : [])]);
  }
  function takeTyped(): void {
    if (wanted === '') return;
    if (!typing.through) {
      const lot = offered.get(wanted);
      if (!lot && matches.length > 0) return;
      // A number that is not here is taken too, so that the line says where it is.
      choose(lot?.code ?? typing.code, {});
    }
    setTyping({ code: '' });
  }

  return (
    <>
      {bySerial ? (
        <SerialRun
          typing={typing}
          entered={runs.filter((run) => run !== beingTyped)}
          onType={type}
          onEnter={takeTyped}
          onRemove={(run) => onChange(value.filter((lot) => lot !== run))}
        />
      ) : (
        offered.size > SHOWN && (
          <TextField
            label={t('lines.findLot')}
            autoCapitalize="characters"
            value={typing.code}
            onChangeText={(code) => type({ code })}
          />
        )
      )}
      {shown.map(([key, lot]) => {
        const choice = chosen.get(key);
        const barred = isExpired(lot.expiresOn, day) && !choice?.expiredOk && !mayGo(lot.code);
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
