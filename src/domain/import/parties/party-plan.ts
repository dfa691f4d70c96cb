import { checkParty, EMPTY_PARTY, keyOfParty, type PartyValues } from '../../parties/party';
import { problemsOf, type Problem } from '../../problem';
import { LABEL_LENGTH, type Finding, type FindingKind } from '../findings';
import { cellText, filledCells, isFilled, type Sheet } from '../grid';
import type { PartyColumns, PartyField } from './party-columns';
import { spoiledCode } from '../skus';

export const PARTY_FIELDS = Object.keys(EMPTY_PARTY) as PartyField[];
const DETAILS = ['phone', 'address', 'taxId'] as const;

export interface PartyPlan {
  /** By key. */
  parties: Map<string, PartyValues>;
  findings: Finding[];
}

/** An empty cell leaves a detail as it is. */
export const partyDiffers = (party: PartyValues, saved: PartyValues): boolean =>
  DETAILS.some((detail) => party[detail] !== '' && party[detail] !== saved[detail]);

/** Makes each filled row a party, or lists it. Rows of one name and company are one party, with the first of each detail. */
export function planParties({ rows, delimiter }: Sheet, headerRow: number, columns: PartyColumns): PartyPlan {
  const plan: PartyPlan = { parties: new Map(), findings: [] };
  const firstRows = new Map<string, number>();
  const headings = rows[headerRow - 1] ?? [];
  const headingText = filledCells(headings).join(' · ');
  rows.forEach((cells, index) => {
    const [row, text] = [index + 1, filledCells(cells).join(' · ')];
    const note = (kind: FindingKind, problem: Problem): void => {
      plan.findings.push({ kind, sheet: '', row, sku: '', name: text.slice(0, LABEL_LENGTH), problem });
    };
    if (text === '') return;
    if (row < headerRow || text === headingText || /^(?:grand |sub ?)?totals?:?(?: · |$)/i.test(text))
      return note('skipped', { code: 'notAParty' });
    if (delimiter && headerRow > 0 && cells.slice(headings.length).some(isFilled))
      return note('refused', { code: 'extraCells' });

    const values = { ...EMPTY_PARTY };
    for (const field of PARTY_FIELDS)
      values[field] = columns[field].flatMap((column) => cellText(cells[column]) || []).join(', ');
    if (values.name === '') [values.name, values.company] = [values.company, ''];
    const faults = problemsOf(checkParty(values));
    const vital = faults.find(({ field }) => field === 'name' || field === 'company');
    if (vital) return note('refused', vital.code === 'required' ? { code: 'noName' } : vital);
    for (const detail of DETAILS.filter(
      (one) => spoiledCode(values[one]) ?? faults.some(({ field }) => field === one),
    )) {
      note('repaired', { code: 'detailLeftOut', text: values[detail].slice(0, LABEL_LENGTH) });
      values[detail] = '';
    }

    const checked = checkParty(values);
    if (!checked.ok) return note('refused', checked.problems[0]!);
    const key = keyOfParty(checked.value);
    const first = plan.parties.get(key);
    if (first) {
      for (const detail of DETAILS) first[detail] ||= checked.value[detail];
      return note('merged', { code: 'addedUp', row: String(firstRows.get(key)) });
    }
    plan.parties.set(key, checked.value);
    firstRows.set(key, row);
  });
  return plan;
}
