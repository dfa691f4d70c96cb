import { deflateSync, crc32 } from 'node:zlib';

import type { PrintContext } from '@/printouts/print-context';
import { EMPTY_LETTERHEAD } from '@/domain/business';
import { unissuedRecord } from '@/printouts/records/unissued';
import type { Line, NumberedRecord } from '@/domain/records/record';
import { TEXT_LIMITS } from '@/domain/limits';
import { MAX_QUANTITY } from '@/domain/quantity';
import { signaturePath, type Point } from '@/domain/records/signature';
import { t } from '@/i18n/t';

export const ENGLISH: PrintContext = { t, language: 'en', direction: 'ltr', sample: false };

/** A real PNG: a black ring on white. */
function ringLogo(size: number) {
  const rows = Array.from({ length: size }, (_, y) => [
    0,
    ...Array.from({ length: size }, (_, x) =>
      Math.abs(Math.hypot(x / size - 0.5, y / size - 0.5) - 0.37) < 0.11 ? 0 : 255,
    ),
  ]);
  const word = (value: number) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');
  const chunk = (type: string, data: Buffer) => {
    const body = Buffer.concat([Buffer.from(type), data]);
    return Buffer.concat([word(data.length), body, word(crc32(body))]);
  };
  const png = Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    chunk('IHDR', Buffer.concat([word(size), word(size), Buffer.from([8, 0, 0, 0, 0])])),
    chunk('IDAT', deflateSync(Buffer.from(rows.flat()))),
    chunk('IEND', Buffer.alloc(0)),
  ]);
  return `data:image/png;base64,${png.toString('base64')}`;
}

export const LOGO = ringLogo(200);

export const SCRIBBLE = signaturePath([
  Array.from({ length: 90 }, (_, i): Point => [
    70 + i * 5 + 34 * Math.cos(i / 2),
    135 + (90 - i) * Math.sin(i / 2),
  ]),
]);

export const SCRIPTS = {
  latin: 'Galvanised hexagon head bolt with nut and two washers, grade 8.8, zinc plated',
  capitals: 'WWWWWW MMMMMMMMMMMMMMMM HEAVY DUTY WOODWORM CHROMIUM COMPOUND',
  unbroken: 'W',
  urdu: 'لوہے کا پائپ نصف انچ سفید سیمنٹ کی بوری پچاس کلو ٹھیکیدار شیخ صاحب',
  arabic: 'أنبوب حديد مجلفن نصف بوصة صندوق مسامير شركة الشمس س ش ص ض',
  hindi: 'जस्ती लोहे का पाइप आधा इंच सफ़ेद सीमेंट की बोरी पचास किलो श्रीकृष्ण औद्योगिक',
  cjk: '镀锌六角头螺栓带螺母和两个垫圈ステンレス鋼管',
};

const NAMES = [
  'Hex bolt M10 × 50',
  'لوہے کا پائپ نصف انچ',
  SCRIPTS.latin,
  'सफ़ेद सीमेंट की बोरी',
  'Binding wire, 18 gauge',
  'أنبوب حديد مجلفن 20 مم',
  'Safety helmet',
];

export const skuOf = (index: number) => `SKU${String(index + 1).padStart(4, '0')}`;

export function linesOf(count: number, names = NAMES): Line[] {
  return Array.from({ length: count }, (_, index) => ({
    itemId: index + 1,
    name: names[index % names.length]!,
    sku: skuOf(index),
    unit: index % 3 === 1 ? 'kg' : 'pcs',
    quantity: index % 3 === 1 ? 12_500 * index : 1000 * (index + 4),
    book: null,
    remark: index % 9 === 4 ? 'Two coils, sealed' : '',
  }));
}

/** Gives each line a thousand. */
export function withSerials(lines: Line[]): Line[] {
  return lines.map((line, index) => ({
    ...line,
    quantity: 1_000_000,
    lots: Array.from({ length: 1000 }, (_, id) => ({
      id,
      code: `SN${100_000 + 1000 * index + id}`,
      expiresOn: null,
      quantity: 1000,
    })),
  }));
}

export const SIGNED = { signedText: ''.padEnd(276, 'K7Q2M9X4TB0ZR5WD8') };
export const LONGEST_CODE = `GP-00042 3F9A-07C2-B81D ${SIGNED.signedText}`;

export function passOf(lines: Line[], changes: Partial<NumberedRecord> = {}): NumberedRecord {
  return unissuedRecord({
    id: 1,
    kind: 'pass',
    number: 'GP-00042',
    enteredAt: Date.UTC(2026, 2, 31, 18, 45),
    utcOffset: 330,
    day: '2026-04-01',
    partyName: 'Riverside site office',
    partyCompany: 'Riverside Builders',
    partyPhone: '+91 20 5550 0142',
    vehicleNo: 'MH12AB1234',
    driverName: 'Hired driver',
    destination: 'Tower B, Ring Road',
    reference: 'PO-7781',
    issuedBy: 'Day shift',
    seal: '3f9a07c2b81d'.padEnd(64, '0'),
    letterhead: {
      ...EMPTY_LETTERHEAD,
      name: 'Northgate Stores',
      address: 'Plot 14, Industrial Estate\nPune 411019',
      contact: '+91 20 5550 0100',
      taxId: '27AAAAA0000A1Z5',
      footerNote: 'Goods are checked at the gate. Keep this pass with the vehicle.',
      logo: LOGO,
    },
    lines,
    ...changes,
  });
}

export const CANCELLED = {
  status: 'cancelled',
  undoing: {
    id: 2,
    day: '2026-04-01',
    enteredAt: Date.UTC(2026, 3, 1, 5),
    utcOffset: 330,
    reason: 'Wrong vehicle',
  },
} as const;

/** A late, cancelled, returnable pass with every field at its limit, in one script. */
export function longestPass(words: string, lineCount: number): NumberedRecord {
  const fill = (length: number) =>
    (words.length > 1 ? `${words} ` : words).repeat(length).slice(0, length).trim();
  const longest = (field: keyof typeof TEXT_LIMITS) => fill(TEXT_LIMITS[field]);
  const onLines = (field: keyof typeof TEXT_LIMITS, lines: number) =>
    Array(lines)
      .fill(fill(Math.floor((TEXT_LIMITS[field] + 1) / lines) - 1))
      .join('\n');
  const number = `${'W'.repeat(TEXT_LIMITS.prefix)}-999999999`;
  const fields = [
    'partyName',
    'partyCompany',
    'partyPhone',
    'driverName',
    'destination',
    'issuedBy',
    'reference',
    'purpose',
    'storeName',
    'placeOfSupply',
  ] as const;
  const lines = linesOf(lineCount).map((line) => ({
    ...line,
    name: longest('itemName'),
    sku: line.sku.padEnd(TEXT_LIMITS.sku, 'W'),
    unit: longest('unit'),
    quantity: MAX_QUANTITY - 1,
    remark: longest('lineRemark'),
    ...{ packName: longest('packName'), packSize: 7000, packQuantity: 99_999_000, shelf: longest('shelf') },
    ...{ taxCode: longest('taxCode'), rate: 9999, taxRate: 2850 },
    lots: [{ id: 1, code: longest('lot'), expiresOn: '2027-12-28', quantity: 5000 }],
  }));
  return passOf(lines, {
    ...CANCELLED,
    ...Object.fromEntries(fields.map((field) => [field, longest(field)])),
    number,
    vehicleNo: 'W'.repeat(TEXT_LIMITS.vehicleNo),
    partyAddress: onLines('address', 5),
    partyTaxId: longest('taxId'),
    grossWeight: MAX_QUANTITY - 1,
    tareWeight: 1,
    remarks: onLines('remarks', 6),
    undoing: { ...CANCELLED.undoing, reason: longest('reason') },
    late: true,
    day: '2026-03-30',
    paperNumber: longest('reference'),
    dueNow: '2026-05-31',
    dueOn: '2026-04-30',
    replaces: { id: 2, number },
    replacedBy: { id: 3, number },
    letterhead: {
      name: longest('businessName'),
      address: onLines('address', 5),
      contact: longest('contact'),
      taxId: longest('taxId'),
      footerNote: longest('footerNote'),
      approverBox: true,
      securityBox: true,
      logo: LOGO,
    },
  });
}
