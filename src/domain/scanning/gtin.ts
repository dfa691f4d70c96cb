// A GTIN is the maker's number for a product. EAN-8, UPC-A, EAN-13 and ITF-14 carry it with more or fewer leading
// zeros, and UPC-E leaves out zeros from its middle. Scanners differ in which of these they send for the same bars.

const LENGTHS = [13, 12, 14, 8];

export function isGtin(text: string): boolean {
  if (!LENGTHS.includes(text.length) || !/^\d+$/.test(text)) return false;
  const weighted = [...text].reverse().map((digit, place) => Number(digit) * (place % 2 ? 3 : 1));
  return weighted.reduce((sum, value) => sum + value) % 10 === 0;
}

/** The UPC-A that eight digits stand for. The seventh says where the zeros were left out. */
function expandUpcE(short: string): string {
  const rule = Number(short[6]);
  const check = short.slice(7);
  if (rule <= 2) return `${short.slice(0, 3)}${rule}0000${short.slice(3, 6)}${check}`;
  if (rule <= 4) return `${short.slice(0, rule + 1)}00000${short.slice(rule + 1, 6)}${check}`;
  return `${short.slice(0, 6)}0000${rule}${check}`;
}

function upcEForms(gtin14: string): string[] {
  if (!/^00[01]/.test(gtin14)) return [];
  const upc = gtin14.slice(2);
  return [
    upc.slice(0, 3) + upc.slice(8, 11) + upc.slice(3, 4),
    `${upc.slice(0, 4)}${upc.slice(9, 11)}3`,
    `${upc.slice(0, 5)}${upc.slice(10, 11)}4`,
    upc.slice(0, 6) + upc.slice(10, 11),
  ]
    .map((short) => short + upc.slice(11))
    .filter((short) => expandUpcE(short) === upc);
}

function formsOf(gtin: string): string[] {
  const full = gtin.padStart(14, '0');
  const fitting = LENGTHS.filter((length) => /^0*$/.test(full.slice(0, -length)));
  return [...fitting.map((length) => full.slice(-length)), ...upcEForms(full)];
}

/** Every way to write the same product number, EAN-13 first. There are none if its check digit is wrong. */
export function gtinForms(text: string): string[] {
  // Eight digits may be an EAN-8 or a UPC-E.
  const readings = /^[01]\d{7}$/.test(text) ? [text, expandUpcE(text)] : [text];
  return readings.filter(isGtin).flatMap(formsOf);
}
