import { searchKey, westernDigits } from '../text';

/** CGST Rule 55 allows a challan's number no more characters than this. */
export const MAX_CHALLAN_NUMBER = 16;

/** India's states and territories, by the two digits that start a GSTIN. */
const GST_STATES: ReadonlyMap<string, string> = new Map([
  ['01', 'Jammu and Kashmir'],
  ['02', 'Himachal Pradesh'],
  ['03', 'Punjab'],
  ['04', 'Chandigarh'],
  ['05', 'Uttarakhand'],
  ['06', 'Haryana'],
  ['07', 'Delhi'],
  ['08', 'Rajasthan'],
  ['09', 'Uttar Pradesh'],
  ['10', 'Bihar'],
  ['11', 'Sikkim'],
  ['12', 'Arunachal Pradesh'],
  ['13', 'Nagaland'],
  ['14', 'Manipur'],
  ['15', 'Mizoram'],
  ['16', 'Tripura'],
  ['17', 'Meghalaya'],
  ['18', 'Assam'],
  ['19', 'West Bengal'],
  ['20', 'Jharkhand'],
  ['21', 'Odisha'],
  ['22', 'Chhattisgarh'],
  ['23', 'Madhya Pradesh'],
  ['24', 'Gujarat'],
  ['26', 'Dadra and Nagar Haveli and Daman and Diu'],
  ['27', 'Maharashtra'],
  ['29', 'Karnataka'],
  ['30', 'Goa'],
  ['31', 'Lakshadweep'],
  ['32', 'Kerala'],
  ['33', 'Tamil Nadu'],
  ['34', 'Puducherry'],
  ['35', 'Andaman and Nicobar Islands'],
  ['36', 'Telangana'],
  ['37', 'Andhra Pradesh'],
  ['38', 'Ladakh'],
  ['97', 'Other Territory'],
]);

/** The state of the GSTIN in a tax ID, which people type with spaces and with a word such as "GSTIN:" before it. */
export function gstinState(taxId: string): string | undefined {
  const compact = westernDigits(taxId).toUpperCase().replace(/[\s-]/g, '');
  const state = /(\d{2})[A-Z]{4}[A-Z\d]\d{4}[A-Z][A-Z\d]{3}/.exec(compact)?.[1];
  return state && GST_STATES.has(state) ? state : undefined;
}

/** The state that a place of supply ends with, or else gives by its two digits. */
export function placeState(place: string): string | undefined {
  const letters = (text: string): string =>
    searchKey(text)
      .replace(/&/g, 'and')
      .replace(/[^a-z]/g, '');
  const typed = letters(place).replace(/india$/, '');
  const named = [...GST_STATES].find(([, name]) => typed.endsWith(letters(name)))?.[0];
  const [, first, last] = /^(\d{2})(?:$|\s*-)|\((\d{2})\)$/.exec(westernDigits(place)) ?? [];
  return named ?? [first, last].find((code) => code && GST_STATES.has(code));
}

export function placeName(state: string): string {
  return `${GST_STATES.get(state)} (${state})`;
}
