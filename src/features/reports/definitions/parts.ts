import type { Quantity } from '@/domain/quantity';
import type { reports } from '@/i18n/en/reports';
import { t } from '@/i18n/t';
import type { Column, ColumnType } from '@/spreadsheets/table';

export type ColumnName = keyof typeof reports.column;

/** These go either way, so a rise is shown with its plus. */
export const SIGNED: readonly ColumnName[] = ['change', 'adjusted', 'transferred'];

export interface ReportColumn extends Column {
  name: ColumnName;
}

export function column(name: ColumnName, type: ColumnType = 'text', width?: number): ReportColumn {
  return { name, heading: t(`reports.column.${name}`), type, width };
}

const NAME_WIDTH = 32;

export function nameColumn(name: ColumnName): ReportColumn {
  return column(name, 'text', NAME_WIDTH);
}

export function itemColumns(): ReportColumn[] {
  return [column('sku', 'text', 14), nameColumn('item'), column('unit', 'text', 8)];
}

export function figure(name: ColumnName, value: string): [string, string] {
  return [t(`reports.column.${name}`), value];
}

/** Only goods that are not stock have no SKU. */
export function skuOf({ sku }: { sku: string }): string {
  return sku || t('lines.notStock');
}

export function amount(quantity: Quantity, unit: string): string {
  return t('common.amount', { quantity, unit });
}

export function totalsByUnit(lines: readonly { quantity: Quantity; unit: string }[]): string[] {
  const byUnit = new Map<string, Quantity>();
  for (const { unit, quantity } of lines) byUnit.set(unit, (byUnit.get(unit) ?? 0) + quantity);
  return [...byUnit].map(([unit, quantity]) => amount(quantity, unit));
}
