import { readGs1, type LotFacts } from './gs1';
import { gtinForms } from './gtin';
import { cleanText, uniqueKey } from '../text';

/** What was scanned, whether by a scanner or by the camera. */
export interface Code extends LotFacts {
  /** As it arrived, with any prefix and separators. */
  sent: string;
  /** The code to show and to save: without the scanner's prefix, and of a GS1 code only the product number. */
  text: string;
  /** Each way in which an item may hold this code, the most exact first. */
  forms: string[];
}

/** A scanner can be set to name the kind of barcode first, as in `]E0` for EAN-13. */
const SYMBOLOGY = /^\][A-Za-z][\dA-Za-z](?=.)/;
const GS1_SYMBOLOGIES = [']C1', ']d2', ']Q3', ']e0', ']J1'];

export function readCode(scanned: string): Code {
  const sent = scanned.trim();
  const prefix = SYMBOLOGY.exec(sent)?.[0] ?? '';
  const content = sent.slice(prefix.length);
  const plain = cleanText(content);
  const { gtin, ...lot } = readGs1(content, GS1_SYMBOLOGIES.includes(prefix)) ?? { gtin: plain };
  const others = gtinForms(gtin);
  return {
    ...lot,
    sent,
    text: gtin === plain ? plain : (others[0] ?? gtin),
    forms: [...new Set([cleanText(sent), plain, gtin, ...others])],
  };
}

/** A code that leads to no one item, and how often it was scanned. */
export interface UnknownCode {
  code: string;
  scans: number;
  /** What was said by each of those scans that named a batch or serial number. */
  lots?: LotFacts[];
}

export function withUnknown(waiting: readonly UnknownCode[], code: Code, scans: number): UnknownCode[] {
  const keys = code.forms.map(uniqueKey);
  const same = waiting.find((each) => keys.includes(uniqueKey(each.code)));
  const { batch, expiry, serial } = code;
  const raised = { code: code.text, ...same, scans: (same?.scans ?? 0) + scans };
  if (scans > 0 && (batch ?? serial)) raised.lots = [...(raised.lots ?? []), { batch, expiry, serial }];
  return same ? waiting.map((each) => (each === same ? raised : each)) : [...waiting, raised];
}

/** One entry for each time that a waiting code was scanned. */
export function scansOf({ scans, lots = [] }: UnknownCode): LotFacts[] {
  return Array.from({ length: scans }, (_, scan) => lots[scan] ?? {});
}
