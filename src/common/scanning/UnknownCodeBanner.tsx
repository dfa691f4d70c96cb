import type { ReactElement } from 'react';

import { t } from '@/i18n/t';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { Banner } from '@/ui/layout/Banner';

import { unknownAnswer } from './answers';

interface Props {
  code: string;
  onAdd(): void;
  onClose(): void;
}

export function UnknownCodeBanner({ code, onAdd, onClose }: Props): ReactElement {
  const { text } = unknownAnswer(code);
  return (
    <Banner tone="amber" icon="barcode-off" text={text}>
      <Button
        kind="text"
        label={t('inventory.addCode')}
        accessibilityLabel={t('inventory.addCodeName')}
        onPress={onAdd}
      />
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </Banner>
  );
}
