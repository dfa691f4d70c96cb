import type { Header } from '../records/record';

/** The fields of a header that come with a party's name, and so must go with it. */
export const BROUGHT_FIELDS = [
  'partyCompany',
  'partyPhone',
  'partyAddress',
  'partyTaxId',
  'placeOfSupply',
  'vehicleNo',
  'driverName',
  'destination',
] as const;

export type PartyHeader = Pick<Header, 'partyName' | (typeof BROUGHT_FIELDS)[number]>;

/** A party's saved details and its last trip. The place of supply is left to follow from the tax ID. */
export type Suggestion = Omit<PartyHeader, 'placeOfSupply'>;

/** A name, with the values that it brought into the header. Whatever else the header holds was typed. */
export type Brought = Pick<PartyHeader, 'partyName'> & Partial<PartyHeader>;

/** What a name brought and the header still holds. */
export function stillBrought(header: PartyHeader, brought: Brought | null): Partial<PartyHeader> {
  const held = BROUGHT_FIELDS.filter((field) => header[field] !== '' && header[field] === brought?.[field]);
  return Object.fromEntries(held.map((field) => [field, header[field]]));
}

/** The changes that empty these fields. */
export function emptied(values: Partial<PartyHeader>): Partial<PartyHeader> {
  return Object.fromEntries(Object.keys(values).map((field) => [field, '']));
}

/** Those of the values whose fields are empty in the header. */
export function fitting(values: Partial<PartyHeader>, header: PartyHeader): Partial<PartyHeader> {
  const empty = BROUGHT_FIELDS.filter((field) => values[field] && header[field].trim() === '');
  return Object.fromEntries(empty.map((field) => [field, values[field]]));
}

/**
 * What a tap on a suggestion does: it takes away what the last name brought, and fills the empty fields. Of typed
 * text it replaces only the name and the company, since together they say who the party is.
 */
export function takeSuggestion(
  header: PartyHeader,
  before: Brought | null,
  suggestion: Suggestion,
): { changes: Partial<PartyHeader>; brought: Brought } {
  const cleared = emptied(stillBrought(header, before));
  const { partyName, partyCompany } = suggestion;
  const brought = { ...fitting(suggestion, { ...header, ...cleared }), partyName, partyCompany };
  return { changes: { ...cleared, ...brought }, brought };
}
