/** The longest each text may be, in characters. Printouts rely on these to know a row's greatest height. */
export const TEXT_LIMITS = {
  businessName: 80,
  address: 240,
  contact: 120,
  taxId: 40,
  footerNote: 240,
  itemName: 200,
  sku: 40,
  barcode: 64,
  category: 80,
  unit: 16,
  notes: 1000,
  reason: 200,
  partyName: 80,
  partyCompany: 80,
  partyPhone: 30,
  vehicleNo: 15,
  driverName: 80,
  destination: 160,
  remarks: 400,
  issuedBy: 80,
  reference: 60,
  purpose: 120,
  lineRemark: 80,
  prefix: 12,
  packName: 16,
  lot: 40,
  shelf: 24,
  storeName: 40,
  taxCode: 16,
  placeOfSupply: 60,
} as const;

export const MAX_ADDRESS_LINES = 5;
export const MAX_REMARK_LINES = 6;
export const MIN_VEHICLE_LENGTH = 3;
export const MAX_LINES = 200;
export const MAX_PACKS = 10;
/** On one line. */
export const MAX_SERIALS = 1000;
export const MAX_SEQUENCE = 999_999_999;
export const MAX_NUMBER_WIDTH = 9;
