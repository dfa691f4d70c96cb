import type { ReactElement } from 'react';

import { describeLots } from '@/common/goods/goods-words';
import { OpenTag } from '@/common/records/OpenTag';
import type { GoodsTotal, HeldGoods } from '@/data/parties/party-goods';
import type { SavedParty } from '@/data/parties/party-names';
import type { Day } from '@/domain/day';
import { inOneLine } from '@/i18n/bidi';
import { describeDue } from '@/i18n/record-words';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/routes';
import { Row } from '@/ui/layout/Row';
import { Figure, Muted } from '@/ui/text';

/** Goods that are still out. It opens their pass, where the return is recorded. */
export function HeldRow({ goods, today }: { goods: HeldGoods; today: Day }): ReactElement {
  const navigation = useAppNavigation();
  const { id, name, number, dueOn, quantity, unit, lots } = goods;
  return (
    <Row
      title={name}
      detail={inOneLine(number, describeDue(dueOn))}
      end={
        <>
          <Figure>{t('common.amount', { quantity, unit })}</Figure>
          <OpenTag dueOn={dueOn} today={today} />
        </>
      }
      onPress={() => navigation.push('Record', { id })}
    >
      {lots.length > 0 && <Muted>{describeLots(lots, unit)}</Muted>}
    </Row>
  );
}

/** All of one item that a party was sent or supplied. It opens the movements behind the figure. */
export function TotalRow({ goods, party }: { goods: GoodsTotal; party: SavedParty }): ReactElement {
  const navigation = useAppNavigation();
  const { itemId, name, sku, quantity, unit, lastOn } = goods;
  const scope = itemId !== null && { itemId, partyId: party.id };
  return (
    <Row
      title={name}
      detail={inOneLine(sku, t('parties.lastOn', { day: lastOn }))}
      end={<Figure>{t('common.amount', { quantity, unit })}</Figure>}
      onPress={scope ? () => navigation.push('Report', { name: 'ledger', period: null, scope }) : undefined}
    />
  );
}
