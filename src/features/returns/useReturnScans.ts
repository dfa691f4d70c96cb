import type { ScanAnswer } from '@/common/camera/useAnswers';
import { describeLineAmount } from '@/common/goods/goods-words';
import { useScanner, type Scanner } from '@/common/scanning/useScanner';
import { findCode } from '@/data/scanning/find-code';
import { TEXT_LIMITS } from '@/domain/limits';
import { problemsOf } from '@/domain/problem';
import { checkSettledLines, type OutLine } from '@/domain/records/returns';
import type { Code } from '@/domain/scanning/code';
import { inOneLine, isolated } from '@/i18n/bidi';
import { locale } from '@/i18n/locale';
import { t } from '@/i18n/t';
import { describeProblem } from '@/i18n/wording';
import { useBooks } from '@/ui/books/BooksProvider';
import { useNotify } from '@/ui/overlays/Notices';

import { findLot, withScan } from './goods-back';
import type { ReturnFormState } from './useReturnForm';

function notOut(name: string): ScanAnswer {
  return {
    taken: false,
    text: t('returns.notOnPass', { name: isolated(name.slice(0, TEXT_LIMITS.barcode)) }),
  };
}

/** An item's code adds one to its line, and a serial number, typed or scanned, is ticked. */
export function useReturnScans(out: readonly OutLine[], { goodsOf, setGoods }: ReturnFormState): Scanner {
  const books = useBooks();
  const notify = useNotify();

  function add(line: OutLine, scanned: Parameters<typeof withScan>[2]): ScanAnswer {
    const mark = locale().decimalMark;
    const goods = withScan(line, goodsOf(line), scanned, mark);
    const checked = goods.ok
      ? checkSettledLines([{ ...goods.value, itemId: line.itemId }], [line], mark)
      : goods;
    if (!goods.ok || !checked.ok)
      return { taken: false, text: problemsOf(checked).map(describeProblem).join(' ') };
    setGoods(line, goods.value);
    return { taken: true, text: inOneLine(line.name, scanned.lot, ...checked.value.map(describeLineAmount)) };
  }

  function addSerial({ text }: Code, name = text): ScanAnswer {
    const [line, another] = out.filter((each) => each.tracking === 'serial' && findLot(each, text));
    if (another) return { taken: false, text: t('returns.serialShared', { lot: isolated(text) }) };
    return line ? add(line, { lot: text }) : notOut(name);
  }

  function tell(answer: ScanAnswer): ScanAnswer {
    notify(answer.text, answer.taken ? 'done' : 'error');
    return answer;
  }

  return useScanner({
    async onScan(code) {
      const item = await books.read(findCode, code);
      const line = out.find(({ itemId }) => itemId === item?.id);
      if (!line) return tell(addSerial(code, item?.name));
      return tell(add(line, { lot: line.tracking ? code[line.tracking] : undefined, packId: item?.packId }));
    },
    onTyped(code, putBack) {
      if (!tell(addSerial(code)).taken) putBack();
    },
  });
}
