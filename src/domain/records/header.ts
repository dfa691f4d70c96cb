import { checkDay, type Day } from '../day';
import type { CrossingKind } from './draft';
import { KINDS } from './kinds';
import { NO_DUE_DATE, type Header } from './record';
import { MAX_ADDRESS_LINES, MAX_REMARK_LINES, MIN_VEHICLE_LENGTH, TEXT_LIMITS } from '../limits';
import { combine, ok, refuse, type Result } from '../problem';
import { checkText, cleanText } from '../text';

/** The vehicle of goods carried out on foot. It is shown and printed in the reader's language. */
export const BY_HAND = 'BYHAND';

function checkVehicle(typed: string, required: boolean): Result<string> {
  const plate = cleanText(typed).replace(/ /g, '').toUpperCase();
  const checked = checkText(plate, { max: TEXT_LIMITS.vehicleNo, required });
  const tooShort = plate !== '' && [...plate].length < MIN_VEHICLE_LENGTH;
  return tooShort ? refuse({ code: 'tooShort', min: MIN_VEHICLE_LENGTH }) : checked;
}

export function checkDueDay(dueOn: Day, leftOn: Day): Result<Day> {
  if (dueOn === NO_DUE_DATE) return ok(dueOn);
  const day = checkDay(dueOn);
  return day.ok && day.value < leftOn ? refuse({ code: 'dueBeforeIssue' }) : day;
}

/** `day` is the day on which the goods move. */
export function checkHeader(values: Header, kind: CrossingKind, day: Day): Result<Header> {
  const { betweenStores, lends, opensGate } = KINDS[kind];
  const dueOn = lends ? values.dueOn : null;
  return combine<Header>({
    partyName: checkText(values.partyName, { max: TEXT_LIMITS.partyName, required: !betweenStores }),
    partyCompany: checkText(values.partyCompany, { max: TEXT_LIMITS.partyCompany }),
    partyPhone: checkText(values.partyPhone, { max: TEXT_LIMITS.partyPhone }),
    partyAddress: checkText(values.partyAddress, { max: TEXT_LIMITS.address, lines: MAX_ADDRESS_LINES }),
    partyTaxId: checkText(values.partyTaxId, { max: TEXT_LIMITS.taxId }),
    vehicleNo: checkVehicle(values.vehicleNo, opensGate),
    driverName: checkText(values.driverName, { max: TEXT_LIMITS.driverName }),
    destination: checkText(values.destination, { max: TEXT_LIMITS.destination }),
    remarks: checkText(values.remarks, { max: TEXT_LIMITS.remarks, lines: MAX_REMARK_LINES }),
    issuedBy: checkText(values.issuedBy, { max: TEXT_LIMITS.issuedBy }),
    reference: checkText(values.reference, { max: TEXT_LIMITS.reference }),
    purpose: checkText(values.purpose, { max: TEXT_LIMITS.purpose }),
    placeOfSupply: checkText(values.placeOfSupply, { max: TEXT_LIMITS.placeOfSupply }),
    dueOn: dueOn === null ? ok(null) : checkDueDay(dueOn, day),
  });
}

export function checkReason(typed: string): Result<{ reason: string }> {
  return combine({ reason: checkText(typed, { max: TEXT_LIMITS.reason, required: true }) });
}
