import type { FileColumn } from './columns';

// Headings in English, Spanish, Portuguese, French, German, Russian (with Ukrainian), Arabic, Hindi, Urdu and Chinese.

export const MONEY = `price, prices, cost, costs, value, rate, mrp, amt, tax, gst, vat, discount, profit, margin, revenue,
  usd, eur, inr, rs, precio, costo, coste, valor, importe, pvp, preço, custo, vlr, prix, coût, valeur, montant,
  preis, einzelpreis, wert, lagerwert, bestandswert, kosten, betrag, цена, стоимость, сумма, руб, ціна, سعر, قيمة,
  تكلفة, مبلغ, मूल्य, कीमत, दर, राशि, قیمت, 价, 價, 金额, 金額, 成本`;

export const PLACE = `location, bin, shelf, rack, aisle, ubicación, localização, emplacement, lagerort, lagerplatz, ячейка,
  موقع, स्थान, 库位, 位置, 货架`;

export const STORE = `warehouse, store, godown, branch, site, almacén, bodega, sucursal, depósito, loja, filial, entrepôt,
  magasin, склад, склада, مستودع, مخزن, गोदाम, 仓库`;

const PARTY = `supplier, vendor, customer, client, manufacturer, mfr, mfg, brand, company, user, employee, contact,
  owner, proveedor, cliente, marca, fabricante, fornecedor, fournisseur, marque, lieferant, hersteller, kunde,
  поставщик, производитель, مورد, عميل, مستخدم, आपूर्तिकर्ता, 供应商, 客户, 品牌, 厂家`;

export const DATES = `date, time, day, days, exp, vence, expiry, expiration, updated, created, fecha, días, data, datum, jours,
  дата, تاريخ, दिनांक, तारीख, 日期, 时间`;

export const MINIMUM = `min, minimum, minimal, reorder, re order, threshold, safety, low, alert, mínimo, mínima, reorden,
  umbral, seguridad, segurança, seuil, alerte, sécurité, mindest, meldebestand, sicherheit, мин, минимальн,
  мінімальн, неснижаем, порог, أدنى, حد, न्यूनतम, सीमा, کم از کم, 安全, 最低, 最小, 预警, 警报, 警戒, 下限`;

export const MOVED = `sold, sales, issued, issue, received, receipt, receipts, purchase, purchased, order, orders, ordered,
  reserved, allocated, committed, incoming, outgoing, inward, inwards, outward, outwards, out,
  transit, used, consumed, damaged, returned, required, needed, forecast, forecasted, difference, variance,
  adjustment, unavailable, backorder, entrada, entradas, salida, salidas, saída, saídas, vendido, vendida, vendidos,
  vendidas, ventas, vendas, compra, compras, pedido, pedida, reservado, reservada, diferencia, diferença, entrée,
  entrées, sortie, sorties, vendu, vendue, commande, réservé, réservée, écart, zugang, abgang, eingang, ausgang,
  bestell, auftrag, verkauft, reserviert, приход, расход, резерв, резерве, заказ, продано, ожидается, وارد, واردة, صادر,
  منصرف, منصرفة, مباع, مباعة, محجوز, محجوزة, مبيعات, مشتريات, आवक, जावक, बिक्री, खरीद, 入库, 出库, 销售, 销量, 采购, 在途,
  锁定, 差异`;

const NOT_AN_AMOUNT = `max, maximum, máximo, máxima, maximal, höchstbestand, макс, максимальн, أقصى, अधिकतम, 最高, 最大,
  上限, status, estado, statut, статус, حالة, 状态, per, por, par, pro, pack, manage, track, tracker, policy, code, id,
  no, number, código, код, كود, weight, peso, poids, gewicht, вес, وزن, 重量, lead, turnover, age, alt, alternate, secondary`;

const OPENING = `opening, open, op, initial, beginning, starting, previous, last, old, inicial, anterior, anfangsbestand,
  начальн, начало, افتتاحي, أول, प्रारंभिक, 期初, 上月`;

const CATEGORY = `category, categories, group, family, class, categoría, grupo, familia, rubro, catégorie, famille,
  groupe, kategorie, gruppe, warengruppe, artikelgruppe, категория, группа, категорія, група, فئة, تصنيف, مجموعة,
  श्रेणी, वर्ग, समूह, زمرہ, کیٹیگری, قسم, 类别, 分类, 類別, 分類, 品类`;

const BARCODE = `barcode, bar code, ean, upc, gtin, isbn, código de barras, código barra, cód barras, code barre,
  code barres, strichcode, штрихкод, штрих код, باركود, بار کوڈ, بارکوڈ, رمز شريطي, बारकोड, बार कोड, 条码, 条形码, 條碼`;

const UNIT = `unit, units, uom, u m, um, unit of measure, base unit, main unit, stock uom, uqc, u med, measure, unidad, unidades, unidad de medida, medida, ud,
  und, unid, un, unidade, unité, einheit, me, mengeneinheit, ед, ед изм, единица, единица измерения, од, од вим,
  одиниця, وحدة, इकाई, यूनिट, اکائی, یونٹ, 单位, 單位`;

const CODE = `code, ref, reference, código, cód, clave, referencia, référence, réf, код, كود, رمز, कोड, کوڈ, 编码, 代码,
  編碼, 编号, 編號`;

/** These head a name in one file and a code in the next. */
const THING = `item, items, product, products, material, materials, part, parts, article, goods, component,
  stock item, raw material, ingredient, commodity, supply, spare part, medicamento, mercancía, repuesto, материалы,
  medicine, drug, tool, equipment, asset, producto, productos, artículo, artículos, insumo, produto,
  produtos, artigo, mercadoria, produit, produits, artikel, produkt, ware, товар, товары, продукт, материал, صنف,
  منتج, مادة, سلعة, بند, वस्तु, सामान, सामग्री, उत्पाद, आइटम, मद, माल, آئٹم, چیز, سامان, شے, 商品, 产品, 物料, 物品, 货品, 產品`;

const NUMBERING = 'no, nr, number, número, номер, رقم';

const DESCRIPTION = `description, desc, descr, descrip, item description, item details, particulars, details, descripción, detalle, concepto, descrição,
  discriminação, beschreibung, kurztext, описание, опис, وصف, بيان, विवरण, تفصیل, 描述`;

const NOT_THIS_ITEMS = `${MONEY}, ${PLACE}, ${STORE}, ${PARTY}, ${DATES}, ${CATEGORY}, parent, attribute, option, image,
  file, lot, batch, lote, charge, order, invoice, po, colour, color, size, status, type`;

/** Under these, "kg" or "M" is not what the stock is counted in. */
const NOT_THE_UNIT = `weight, peso, poids, gewicht, dimension, size, talla, tamanho, taille, größe, option, gender, handle, tags,
  secondary, sub, alt, alternate, price`;

export interface Vocabulary {
  /** Best first. A heading that merely contains a phrase counts too, except in the ranks under `whole`. */
  ranks: readonly (string | { whole: string })[];
  /** With one of these in it, a heading means something else. */
  never?: string;
  /** Whether the cells under the heading bear it out. */
  fits?(column: FileColumn): boolean;
}

/** A column goes to the first field that wants it: "Minimum stock" is no quantity, nor "Bar code" a SKU. */
export const HEADING_WORDS = {
  wholeOnly: {
    ranks: [
      `whole numbers only, números enteros, solo enteros, أعداد صحيحة, पूर्ण संख्या, पूरी संख्या, पूर्णांक, پورے عدد,
      پورے اعداد, مکمل عدد, مکمل اعداد, پوری تعداد, پورے نمبر`,
    ],
  },
  smallerUnit: { ranks: ['secondary unit, sub unit'], never: MONEY },
  perUnit: { ranks: ['conversion rate, conversion factor, conversion'], never: 'currency' },
  barcode: { ranks: [BARCODE], never: 'type, symbology, image' },
  threshold: {
    ranks: [
      `threshold, reorder level, reorder point, re order level, rol, rop, punto de reorden, punto de pedido,
       restock level, par level, ponto de pedido, ponto de reposição, point de commande, seuil, meldebestand, точка заказа, حد الطلب,
       حد إعادة الطلب, पुनः ऑर्डर`,
      MINIMUM,
    ],
    never: `${MONEY}, date, days, time, moq, min order, minimum order, reorder qty, reorder quantity, in reorder, sale,
      wholesale, cart, purchase, max, maximum, أقصى, shelf, temp`,
    fits: ({ numbers }) => numbers >= 0.5,
  },
  sku: {
    ranks: [
      'sku, артикул, एसकेयू, ایس کے یو',
      `item code, product code, part code, material code, stock code, article code, item number, item no, item num,
       part number, part no, product number, product no, stock number, stock no, material number, material no,
       article number, article no, art no, internal reference, default code, código producto, código artículo, cod art,
       código produto, cód produto, código interno, número de parte, code article, code produit, no article,
       artikelnummer, artikel nr, artikelnr, art nr, artnr, materialnummer, teilenummer, produktnummer, sachnummer,
       код товара, номенклатурный номер, رقم الصنف, كود الصنف, رمز الصنف, رقم القطعة, رقم المادة, 货号, 料号,
       貨號, 料號, 商品编码, 物料编码, 产品编码`,
      { whole: CODE },
      `item id, product id, part id, material id, stock id, inventory id, id producto, id produto, id produit,
       inventory number, asset tag, инвентарный номер, رقم المنتج, catalog number, catalogue number, catalog no, cat no, ${CODE}`,
      { whole: 'id, alias, p n, mpn, plu, asin, model no, model number, nummer, معرف' },
      { whole: `${THING}, ${NUMBERING}` },
    ],
    never: `${NOT_THIS_ITEMS}, ${BARCODE}, unit, uom, unidad, unidade, hsn, sac, hs, ncm, sat, zip,
      postal, country, currency, serial, account, qr, name, description, qty, quantity, тн вэд`,
  },
  name: {
    ranks: [
      `item name, name of item, name of product, name of material, product name, part name, material name, nombre producto, nombre artículo, nome produto, nom produit,
       nom article, artikelname, produktname, artikelbezeichnung, наименование, найменування, اسم الصنف, اسم المنتج,
       اسم المادة, 品名, 商品名称, 产品名称, 物料名称`,
      `name, title, nombre, denominación, nome, nom, désignation, libellé, intitulé, bezeichnung, benennung, название,
       номенклатура, назва, اسم, नाम, نام, 名称, 名稱`,
      { whole: THING },
      DESCRIPTION,
    ],
    never: `${NOT_THIS_ITEMS}, unit, uom, id, first, last, seo, meta`,
  },
  quantity: {
    ranks: [
      `closing, closing qty, closing stock, closing balance, cl qty, cl stock, cls, clsg, ending, balance, bal, remaining, current stock, current qty, current quantity,
       final stock, stock actual, stock final, existencia actual, cantidad actual, saldo,
       estoque atual, estoque final, quantidade atual, stock actuel, solde, endbestand, aktueller bestand, остаток,
       остатки, залишок, رصيد, متبقي, متبقية, शेष, بقایا, 结存, 期末, 结余, 現存, 现存`,
      'total stock, total qty, total quantity, stock total, cantidad total, quantidade total, gesamtbestand',
      `quantity, quantities, qty, qnty, qoh, soh, stock, stocks, instock, on hand, onhand, in hand, number in stock, no in stock,
       stock amount, amount in stock, inventory, counted,
       cantidad, cant, exist, existencia, inventario, quantidade, qtd, qtde, qde, quant, estoque, quantité, qté, menge,
       lagermenge, bestand, anzahl, stückzahl, количество, кол во, кол, кількість, наличие, наличии, كمية, مخزون,
       मात्रा, स्टॉक, مقدار, تعداد, اسٹاک, سٹاک, 数量, 库存, 數量, 庫存, 存量`,
      'available, avail, disponible, disponível, verfügbar, доступно, متاح, متوفر, उपलब्ध, 可用',
      {
        whole:
          'count, physical count, units, no of units, number of units, pcs, pieces, nos, unidades, piezas, stück, عدد, संख्या',
      },
    ],
    never: `${MONEY}, ${PLACE}, ${MINIMUM}, ${MOVED}, ${NOT_AN_AMOUNT}, amount, date, days, dias, fecha`,
  },
  unit: {
    ranks: [UNIT],
    never: `${MONEY}, ${MOVED}, ${NOT_THE_UNIT}, per, business`,
    fits: ({ numbers, values }) =>
      numbers < 0.5 && values.filter((text) => /^\d/.test(text)).length * 2 < values.length,
  },
  category: {
    ranks: [
      CATEGORY,
      'subcategory, department, section, item type, product type, departamento, línea, seção, rayon, раздел',
      { whole: 'tipo, نوع, 类型' },
    ],
    never: `${MONEY}, id, code, no, código, shipping, google, abc, grouped, age`,
  },
  notes: {
    ranks: [
      {
        whole: `notes, note, remarks, remark, comments, comment, memo, notas, nota, observaciones, observación,
        comentarios, observações, observação, obs, remarques, remarque, commentaire, commentaires, observations,
        bemerkung, bemerkungen, notiz, notizen, anmerkung, kommentar, примечание, примечания, комментарий, примітка,
        ملاحظات, ملاحظة, टिप्पणी, टिप्पणियाँ, टिप्पणियां, नोट, नोट्स, نوٹ, نوٹس, 备注, 備註`,
      },
      { whole: DESCRIPTION },
    ],
  },
} satisfies Record<string, Vocabulary>;

/** What else a heading can say of its column. */
export const TRAIT_WORDS = {
  /** Only the cells below can tell whether it is a name or a code. */
  vague: { whole: THING },
  /** The row's number in most files, and the item's in some. */
  numbering: { whole: NUMBERING },
  opening: OPENING,
  money: MONEY,
  notUnit: NOT_THE_UNIT,
  /** Rows of one name that differ in it are different items. */
  telling: `brand, make, company, manufacturer, marca, marque, hersteller, type, size, length, width, capacity, volume, rating, gauge`,
  /** It tells apart the kinds of one product. */
  variant: {
    whole: `option 1 value, option 2 value, option 3 value, variant, variant name, variation, variation name, size,
    colour, color, shade, spec, specification, grade, model, dia, thickness, pack, packing, talla, tamanho, cor, taille,
    couleur, größe, farbe, размер, цвет, مقاس, لون, साइज, रंग, سائز, 规格, 规格型号, 颜色`,
  },
  /** It tells apart the parts of one item's stock. */
  part: `${PLACE}, ${STORE}, lot, batch, lote, charge, expiry, exp`,
  /** It is understood, and is none of the fields. */
  other: `${NOT_THIS_ITEMS}, ${MOVED}, ${NOT_AN_AMOUNT}, ${MINIMUM}, amount, total, serial, sr, sl,
    sno, nr, pos, row, index, hsn, length, width, height, year, discontinued, active, п п, م, 序号, क्रम, क्र`,
};

export const MOVEMENT_SHEETS = `${MOVED}, transaction, movement, log, history, purchases, movimiento, movimentação,
  movimentações, mouvement, bewegung, движение, حركات, حركة, 流水, 记录`;
