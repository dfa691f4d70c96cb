import type { ReactElement } from 'react';

import { describeLineAmount } from '@/common/goods/goods-words';
import { inOneLine } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { IconButton } from '@/ui/controls/IconButton';
import { Banner } from '@/ui/layout/Banner';

import type { Work } from './useReturnForm';

interface Props {
  work: Work;
  onEdit(): void;
  onRemove(): void;
}

export function WorkSummary({ work: { used, made }, onEdit, onRemove }: Props): ReactElement {
  const text = [
    t('returns.work.summary', { amount: describeLineAmount(used) }),
    ...made.map((line) => inOneLine(line.name, describeLineAmount(line))),
  ];
  return (
    <Banner icon="swap-horizontal" text={text.join('\n')}>
      <IconButton
        icon="pencil-outline"
        label={t('returns.work.change', { item: used.name })}
        onPress={onEdit}
      />
      <IconButton icon="close" label={t('returns.work.remove', { item: used.name })} onPress={onRemove} />
    </Banner>
  );
}
