import type { Day } from '@/domain/day';
import { isExpired } from '@/domain/items/lots';
import { inPacks, linePacks, type Amount, type InPacks, type Packed } from '@/domain/items/packs';
import { ONE, type Quantity } from '@/domain/quantity';
import { inOneLine, isolated } from '@/i18n/bidi';
import { t } from '@/i18n/t';

function describe(quantity: Quantity, unit: string, packed: InPacks | null): string {
  if (!packed) return t('common.amount', { quantity, unit });
  const packs = t('common.amount', { quantity: packed.packs, unit: packed.name });
  return packed.loose === 0 ? packs : `${isolated(packs)} + ${isolated(describe(packed.loose, unit, null))}`;
}

/** Stock in the largest pack that it fills: "2 box + 30 pcs". */
export function describeAmount(quantity: Quantity, { unit, packs }: Packed): string {
  return describe(quantity, unit.code, inPacks(quantity, packs));
}

/** A line's amount as it was given. */
export function describeLineAmount(line: Amount & { unit: string }): string {
  return describe(line.quantity, line.unit, linePacks(line));
}

const NAMED_LOTS = 6;

/** "B: 25 pcs · A: 5 pcs", or only the codes where each is one piece. */
export function describeLots(lots: readonly { code: string; quantity: Quantity }[], unit: string): string {
  const singles = lots.every(({ quantity }) => quantity === ONE);
  return inOneLine(
    ...lots
      .slice(0, NAMED_LOTS)
      .map(({ code, quantity }) =>
        singles ? code : t('lines.lotAmount', { lot: isolated(code), quantity, unit }),
      ),
    lots.length > NAMED_LOTS && t('lines.moreLots', { more: lots.length - NAMED_LOTS }),
  );
}

export const lotName = (code: string): string => code || t('lines.noLot');

export function describeExpiry(expiresOn: Day | null, today: Day): string | null {
  return expiresOn && t(isExpired(expiresOn, today) ? 'lines.expired' : 'lines.expires', { day: expiresOn });
}

export function skuAndShelf({ sku, shelf }: { sku: string; shelf?: string }): string {
  return shelf ? inOneLine(sku, t('lines.shelf', { shelf: isolated(shelf) })) : sku;
}
