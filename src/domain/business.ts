import { MAX_ADDRESS_LINES, TEXT_LIMITS } from './limits';
import { combine, ok, type Result } from './problem';
import { checkText } from './text';

/** What a printout says about the business. Each record keeps the one it was issued under. */
export interface Letterhead {
  name: string;
  address: string;
  contact: string;
  taxId: string;
  footerNote: string;
  approverBox: boolean;
  securityBox: boolean;
  /** A PNG as a data URI, or empty. */
  logo: string;
}

export const EMPTY_LETTERHEAD: Letterhead = {
  name: '',
  address: '',
  contact: '',
  taxId: '',
  footerNote: '',
  approverBox: false,
  securityBox: false,
  logo: '',
};

export function checkLetterhead(values: Letterhead): Result<Letterhead> {
  return combine<Letterhead>({
    name: checkText(values.name, { max: TEXT_LIMITS.businessName, required: true }),
    address: checkText(values.address, { max: TEXT_LIMITS.address, lines: MAX_ADDRESS_LINES }),
    contact: checkText(values.contact, { max: TEXT_LIMITS.contact }),
    taxId: checkText(values.taxId, { max: TEXT_LIMITS.taxId }),
    footerNote: checkText(values.footerNote, { max: TEXT_LIMITS.footerNote }),
    approverBox: ok(values.approverBox),
    securityBox: ok(values.securityBox),
    logo: ok(values.logo),
  });
}
