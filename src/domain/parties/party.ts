import { MAX_ADDRESS_LINES, TEXT_LIMITS } from '../limits';
import { combine, type Result } from '../problem';
import type { Header } from '../records/record';
import { checkText, joinedSearchKey } from '../text';

/** A receiver or supplier as the list of parties keeps it. */
export interface PartyValues {
  name: string;
  company: string;
  phone: string;
  address: string;
  taxId: string;
}

export const EMPTY_PARTY: PartyValues = { name: '', company: '', phone: '', address: '', taxId: '' };

export type PartyName = Pick<PartyValues, 'name' | 'company'>;

/** A party as a record names it. */
export type NamedParty = Pick<Header, 'partyName' | 'partyCompany'>;

export function nameOn({ partyName, partyCompany }: NamedParty): PartyName {
  return { name: partyName, company: partyCompany };
}

/** Name and company together tell one party from another, whatever their case and accents. */
export function keyOfParty({ name, company }: PartyName): string {
  return joinedSearchKey(name, company);
}

export function checkParty(values: PartyValues): Result<PartyValues> {
  return combine<PartyValues>({
    name: checkText(values.name, { max: TEXT_LIMITS.partyName, required: true }),
    company: checkText(values.company, { max: TEXT_LIMITS.partyCompany }),
    phone: checkText(values.phone, { max: TEXT_LIMITS.partyPhone }),
    address: checkText(values.address, { max: TEXT_LIMITS.address, lines: MAX_ADDRESS_LINES }),
    taxId: checkText(values.taxId, { max: TEXT_LIMITS.taxId }),
  });
}
