import type { ReactElement } from 'react';

import { WhichItem } from '@/common/scanning/WhichItem';
import { TEXT_LIMITS } from '@/domain/limits';
import type { UnknownCode } from '@/domain/scanning/code';
import { t } from '@/i18n/t';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { Banner } from '@/ui/layout/Banner';

import type { LineScans } from './useLineScans';

interface Props {
  scans: LineScans;
  onAdd(unknown: UnknownCode): void;
  onSkipped(): void;
}

/** Offers to add the latest unknown code as an item. The others wait behind it. */
export function UnknownCodes({ scans, onAdd, onSkipped }: Props): ReactElement | null {
  const latest = scans.unknown.at(-1);
  if (!latest) return null;
  const code = latest.code.slice(0, TEXT_LIMITS.barcode);
  const count = scans.unknown.length - 1;
  const skip = (): void => {
    scans.forget(latest.code);
    onSkipped();
  };
  return (
    <WhichItem code={latest.code} onChoose={(itemId) => scans.addAs(latest, itemId)} onSkip={skip}>
      <Banner
        tone="amber"
        icon="barcode-off"
        text={
          count > 0
            ? t('passes.lines.unknownCodes', { code, count })
            : t('passes.lines.unknownCode', { code })
        }
      >
        <Button
          label={t('passes.lines.newItem')}
          accessibilityLabel={t('passes.lines.newItemWithCode', { code })}
          onPress={() => onAdd(latest)}
        />
        <IconButton icon="close" label={t('passes.lines.skipCode', { code })} onPress={skip} />
      </Banner>
    </WhichItem>
  );
}
