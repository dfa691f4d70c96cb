import type { ReactElement } from 'react';

import { findGoods } from '@/data/scanning/find-code';
import { readCode } from '@/domain/scanning/code';
import { t } from '@/i18n/t';
import { useRead } from '@/ui/books/reads';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { Banner } from '@/ui/layout/Banner';
import { ActionMenu } from '@/ui/overlays/ActionMenu';

import { sharedAnswer } from './answers';

interface Props {
  code: string;
  onChoose(itemId: number): void;
  onSkip(): void;
  /** Shown for any other waiting code. */
  children: ReactElement;
}

/** Asks which item is meant, where a waiting code is a serial number of several. */
export function WhichItem({ code, onChoose, onSkip, children }: Props): ReactElement | null {
  const { data: owners, failed } = useRead(findGoods, readCode(code));
  if (!owners) return failed ? children : null;
  if (owners.length < 2) return children;
  const { text } = sharedAnswer(code);
  return (
    <Banner tone="amber" icon="barcode-scan" text={text}>
      <ActionMenu
        label={text}
        anchor={(open) => <Button label={t('lines.choose')} onPress={open} />}
        choices={owners.map(({ item }) => ({
          label: item.name,
          detail: item.sku,
          onPress: () => onChoose(item.id),
        }))}
      />
      <IconButton icon="close" label={t('passes.lines.skipCode', { code })} onPress={onSkip} />
    </Banner>
  );
}
