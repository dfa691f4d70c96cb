import { remembered, wordsOf } from './phrases';

/** Other spellings of the units that all books have. */
const SPELLINGS = {
  pcs: `pc, pcs, pce, piece, pieces, no, nos, number, numbers, each, ea, unit, units, u, un, und, unid, ud, uds, unidad,
    unidades, unidade, pz, pza, pzas, pzs, pieza, piezas, pç, peça, peças, pièce, pièces, unité, unités, st, stk, stck,
    stück, шт, штук, штука, штуки, قطعة, قطع, حبة, عدد, नग, पीस, 个, 件, 只, 個`,
  kg: `kg, kgs, kgm, kilo, kilos, kilogram, kilograms, kilogramme, kilogrammes, kilogramm, kilogramo, kilogramos, quilo,
    quilos, quilograma, кг, كجم, كغ, كغم, كيلو, किलो, किग्रा, किलोग्राम, کلو, 公斤, 千克`,
  box: `box, boxes, bx, caja, cajas, cja, caixa, caixas, cx, boîte, boîtes, bte, schachtel, кор, коробка, علبة, صندوق,
    डिब्बा, बॉक्स, ڈبہ, 盒, 箱`,
  litre: `l, lt, lts, ltr, ltrs, lit, litre, litres, liter, liters, litro, litros, л, литр, لتر, लीटर, لیٹر, 升`,
  m: `m, mtr, mtrs, mts, metre, metres, meter, meters, metro, metros, м, метр, متر, मीटर, میٹر, 米`,
};

/** Units that are recognised after a number, and keep their own name. "MT" is metres to some and tonnes to others. */
const OTHER_UNITS = `g, gm, gms, gr, gram, grams, mg, t, mt, ton, tons, tonne, tonnes, qtl, lb, lbs, oz, ml, gal, gallon,
  gallons, cm, mm, km, ft, feet, yd, m2, m3, sqm, sqft, cft, cum, rft, bag, bags, roll, rolls, set, sets, pair, pairs, pack,
  packs, pkt, pkts, packet, packets, carton, cartons, ctn, case, cases, bottle, bottles, btl, can, cans, tin, tins, drum,
  drums, bundle, bundles, sheet, sheets, coil, coils, ream, reams, dozen, doz, pallet, pallets, tube, tubes, jar, jars,
  bdl, bdls, bndl, bal, bale, bales, bun, btls, cbm, dzn, dz, drm, grs, gross, kl, klr, mlt, pac, pk, prs, pr, rol, sqf, sqy,
  sft, sq mtr, square feet, square meters, rmt, tbs, tub, yds, yard, yards, inch, quintal, grammes, millilitre, mililitre,
  strip, strips, stp, tab, tabs, tablet, tablets, cap, caps, capsule, capsules, vial, vials, amp, sachet, sachets, pouch,
  kit, kits, length, lengths, barrel, barrels, bucket, buckets, reel, reels, pad, pads, frasco, galón, gramo, gramos,
  saco, sacos, bolsa, bolsas, rollo, rollos, rolo, rolos, par, pares, paquete, paquetes, pacote, pacotes, pct, sac, sacs,
  rouleau, rouleaux, karton, rolle, rollen, paar, г, т, уп, упак, компл, рулон, пар, طن, كيس, كرتون, बोरी, 吨, 套, 包, 袋,
  卷, 瓶, 台`;

const keyOf = remembered((text) => wordsOf(text.replace(/(?<=\S) ?\(\p{L}+\)$/u, '')).join(''));
const CODES = new Map<string, string>();
for (const [code, words] of Object.entries({ '': OTHER_UNITS, ...SPELLINGS }))
  for (const word of words.split(',')) CODES.set(keyOf(word), code);

/** The app's own code for a unit spelled another way, such as `pcs` for "Nos.". */
export const builtInUnit = (text: string): string | undefined => CODES.get(keyOf(text)) || undefined;
export const isUnitWord = (text: string): boolean => CODES.has(keyOf(text));

/** The same for every spelling of one unit, such as "Nos" and "pcs", or "Bag" and "bags". */
export const unitKey = (text: string): string =>
  builtInUnit(text) ?? (keyOf(text).replace(/(?<=..)s$/, '') || text);

/** The unit in a heading such as "Stock (kg)" or "Остаток, шт", but not "Godown M". */
export const unitInHeading = remembered((heading): string => {
  const word = /[(（[, ]\s*(?:in |en |em )?([^\s()（）[\],]+)\s*[)）\]]?$/.exec(heading)?.[1] ?? '';
  return isUnitWord(word) && !/^(?:[a-z]|units?)$/i.test(heading.split(' ').at(-1) ?? '') ? word : '';
});
