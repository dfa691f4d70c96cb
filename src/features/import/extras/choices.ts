import { DATE_ORDERS } from '@/domain/import/extras/expiry';
import { withoutTotals } from '@/domain/import/extras/store-columns';
import { namesOf, type Choices, type Layout, type List } from '@/domain/import/layout';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import type { MenuChoice } from '@/ui/overlays/ActionMenu';

import type { Choice } from '../choices';

/** One more answer where several columns could be the quantity. */
export function eachAStore({ unclear }: List, choose: (choices: Choices) => void): MenuChoice[] {
  const storeColumns = namesOf(withoutTotals(unclear.get('quantity') ?? []));
  const [label, detail] = [t('importing.layout.eachAStore'), inOneLine(...storeColumns)];
  return storeColumns.length > 1 ? [{ label, detail, onPress: () => choose({ storeColumns }) }] : [];
}

/** Whether the day or the month comes first, in a file that has expiry dates. */
export function dateChoices({ lists, questions }: Layout, choose: (choices: Choices) => void): Choice[] {
  const dated = lists.find(({ columns }) => columns.expiry);
  const options = DATE_ORDERS.map((dateOrder) => ({
    label: t(`importing.layout.${dateOrder}`),
    selected: dateOrder === dated?.dateOrder,
    onPress: () => choose({ dateOrder }),
  }));
  const question = questions.find(({ field }) => field === 'dateOrder');
  return dated ? [{ label: t('importing.layout.dates'), options, question }] : [];
}
