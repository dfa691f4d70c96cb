import type { ReactElement } from 'react';

import { TEXT_LIMITS } from '@/domain/limits';
import { t } from '@/i18n/t';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { Banner } from '@/ui/layout/Banner';

interface Props {
  code: string;
  onAdd(): void;
  onClose(): void;
}

export function UnknownCodeBanner({ code, onAdd, onClose }: Props): ReactElement {
  const text = t('inventory.unknownCode', { code: code.slice(0, TEXT_LIMITS.barcode) });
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
