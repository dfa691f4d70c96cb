import { DATES, MONEY, PLACE, STORE, type Vocabulary } from '../heading-words';

export const MOST_STORES = 20;

/** These choose their columns before the plain fields do, or "Pack unit" would be the unit. */
export const PACK_WORDS = {
  packs: {
    ranks: [{ whole: 'packs, पैक, پیک, عبوات, empaques' }],
    fits: ({ values }) => values.some((text) => text.includes('=')),
  },
  packName: { ranks: [{ whole: 'pack name, pack unit, pack type, packing unit' }] },
  packSize: {
    ranks: ['pack size, per box, per carton, per case, per pack, per packet, per bag, per bundle, por caja'],
    never: `${MONEY}, weight, barcode`,
    fits: ({ numbers, measures }) => numbers >= 0.8 && !measures,
  },
  barcodes: {
    ranks: [
      {
        whole:
          'more barcodes, other barcodes, alternate barcode, barcode 2, और बारकोड, مزید بارکوڈ, باركودات أخرى, más códigos de barras',
      },
    ],
  },
} satisfies Record<string, Vocabulary>;

export const EXTRA_WORDS = {
  shelf: {
    ranks: ['shelf, rack, bin, estante, शेल्फ़, شیلف, رف, الرف', PLACE],
    never: `${MONEY}, life, id, qty, quantity`,
  },
  store: {
    ranks: [
      {
        whole: `${STORE}, warehouse name, store name, godown name, branch name, material centre, stock location, گودام`,
      },
    ],
    fits: ({ numbers, values }) => numbers < 0.5 && new Set(values).size <= MOST_STORES,
  },
  tracking: { ranks: [{ whole: 'track by, ट्रैकिंग, ٹریکنگ, تتبع, seguimiento' }] },
  batch: {
    ranks: ['batch, lot, lote, chargennummer, партия, серия, دفعة, تشغيلة, बैच, بیچ, 批号, 批次'],
    never: `${MONEY}, ${DATES}, size, qty, quantity, has, is, track, tracking, wise, series`,
  },
  serial: {
    ranks: [
      {
        whole:
          'serial, serial no, serial nos, serial number, serial numbers, s n, imei, imei no, número de serie, seriennummer, серийный номер, رقم تسلسلي, सीरियल नंबर, سیریل نمبر, 序列号',
      },
    ],
    // "Serial no" more often heads the number of the row.
    fits: ({ countsRows, values }) => !countsRows && !values.every((text) => /^\d{1,4}\.?$|^\D*$/.test(text)),
  },
  expiry: {
    ranks: [
      'expiry, expiration, expires, exp, best before, use by, vence, vencimiento, caducidad, validade, péremption, mhd, срок годности, صلاحية, मियाद, میعاد, 有效期',
    ],
    never: `${MONEY}, has, days, status, alert`,
  },
  taxCode: {
    ranks: ['tax code, hsn, sac, hs code, ncm, टैक्स कोड, ٹیکس کوڈ, رمز ضريبي, código fiscal'],
    never: 'description',
  },
  rate: {
    ranks: [
      { whole: 'rate, price, unit price, दर, نرخ, سعر, precio, preço, prix, preis, цена, 单价' },
      'sale price, sales price, selling price, sale rate, variant price, regular price, closing balance rate',
      { whole: 'mrp' },
    ],
    never: 'date, discount, disc, value, total',
  },
  taxRate: {
    ranks: [
      {
        whole:
          'tax rate, gst rate, vat rate, tax percentage, gst, igst, vat, tax, iva, टैक्स दर, ٹیکس کی شرح, نسبة الضريبة, tasa de impuesto',
      },
    ],
  },
} satisfies Record<string, Vocabulary>;
