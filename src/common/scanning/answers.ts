import type { ScanAnswer } from '@/common/camera/useAnswers';
import { TEXT_LIMITS } from '@/domain/limits';
import { isolated } from '@/i18n/bidi';
import { t } from '@/i18n/t';

export function unknownAnswer(code: string): ScanAnswer {
  // A QR code can hold a page of text, and no item's code is longer than this.
  return { taken: false, text: t('inventory.unknownCode', { code: code.slice(0, TEXT_LIMITS.barcode) }) };
}

export function sharedAnswer(code: string): ScanAnswer {
  return { taken: false, text: t('scanning.whichItem', { code: isolated(code) }) };
}
