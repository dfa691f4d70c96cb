import type { LabelItem } from '@/domain/printing/label';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { packHolds } from '@/printouts/labels/label-pages';

export function labelName({ name, pack }: LabelItem): string {
  return pack ? inOneLine(name, pack.name) : name;
}

export function labelDetail(item: LabelItem): string {
  return inOneLine(item.sku, packHolds(item, t));
}
