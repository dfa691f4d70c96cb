import { createPublicKey, verify } from 'node:crypto';
import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { fromCodeText, toCodeText } from '@/domain/gate/code-text';
import { isSignedBy } from '@/domain/gate/ed25519';
import { readPairingCode, writePairingCode } from '@/domain/gate/pairing';
import { passCode } from '@/domain/gate/pass-code';
import { signPass } from '@/domain/gate/sign-pass';
import { examineCode } from '@/domain/gate/verdict';
import { qrCode } from '@/printouts/layout/codes';
import { encode } from 'uqr';

import { aStore, keyNumber, refusal, START } from './scene';

const signer = keyNumber(1);
const pairing = {
  business: 'NORTHGATE',
  publicKey: signer.publicKey,
  earlierKeys: [],
  since: START,
  hours: 24,
};
const examine = (code: string) => examineCode(code, [pairing], isSignedBy);
const line = (name: string, quantity = 5000, unit = 'pcs') => ({ name, quantity, unit });

function codeOf(changes = {}) {
  const pass = {
    ...{ number: 'GP-00042', issuedAt: START, vehicleNo: 'MH12AB1234', replaces: null },
    ...{ partyName: 'Ravi Kumar', partyCompany: 'Acme', lines: [line('Cement OPC 53', 12_500, 'kg')] },
    ...changes,
  };
  return passCode({ number: pass.number, seal: '3f9a07c2b81d00', signedText: signPass(pass, signer) });
}

test('any text comes back in capitals, from letters, digits and spaces alone', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fc.constantFrom(...'Zz0 -…कीسñ') })),
      (text) => {
        expect(toCodeText(text)).toMatch(/^[A-Z\d ]*$/);
        expect(fromCodeText(toCodeText(text))).toBe(text.toUpperCase());
      },
    ),
    { seed: 19, numRuns: 500 },
  );
});

test('every pass fits 300 typable characters and 57 modules, with its quantities exact', () => {
  const word = fc.oneof(
    fc.stringMatching(/^[A-Za-z\d/.()"-]{1,12}$/),
    fc.constantFrom('सीमेंट', 'سیمنٹ', 'Muñoz', '水泥'),
  );
  const name = fc.array(word, { minLength: 1, maxLength: 6 }).map((words) => words.join(' '));
  const unit = fc.constantFrom('pcs', 'kg', 'बोरी');
  const aLine = fc.record({ name, unit, quantity: fc.integer({ min: 1, max: 9_999_999_000 }) });
  const lines = fc.oneof(
    fc.array(aLine, { minLength: 1, maxLength: 4 }),
    fc.array(aLine, { minLength: 5, maxLength: 200, size: 'max' }),
  );
  const sum = (amounts) => amounts.reduce((total, { quantity }) => total + quantity, 0);
  fc.assert(
    fc.property(
      fc.record({
        partyName: name,
        partyCompany: name,
        lines,
        number: fc.constantFrom('GP-1', 'Gate/26-27/a-000000001'),
      }),
      (pass) => {
        const code = codeOf(pass);
        expect(code.length).toBeLessThanOrEqual(300);
        expect(code.slice(pass.number.length)).toMatch(/^[A-Z\d -]+$/);
        expect(encode(code, { ecc: 'M', border: 0 }).size).toBeLessThanOrEqual(57);
        const { goods } = examine(code).pass!;
        expect(goods.lineCount ?? goods.lines.length).toBe(pass.lines.length);
        expect(sum(goods.lines ?? goods.totals)).toBe(sum(pass.lines));
      },
    ),
    { seed: 19, numRuns: 60 },
  );
});

test('names are shortened in the middle, then give way to totals, and then to as many totals as fit', () => {
  const bolts = (count: number) =>
    Array.from({ length: count }, (_, at) => line(`Galvanised hexagon bolt M${10 + at}`));
  const goodsOf = (lines) => examine(codeOf({ lines })).pass!.goods;
  expect(goodsOf(bolts(2)).lines[1]).toEqual(line('GALVANISED HEXAGON BOLT M11', 5000, 'PCS'));
  expect(goodsOf(bolts(6)).lines[5].name).toMatch(/^GALVAN\w*…M15$/);
  expect(goodsOf([...bolts(12), line('Sand', 1500, 'kg')])).toEqual({
    lineCount: 13,
    unitCount: 2,
    totals: [
      { quantity: 60_000, unit: 'PCS' },
      { quantity: 1500, unit: 'KG' },
    ],
  });
  const many = goodsOf(bolts(40).map((each, at) => ({ ...each, unit: `carton of ${at}` })));
  expect(many).toMatchObject({ lineCount: 40, unitCount: 40 });
  expect(many.totals).toHaveLength(9);
});

test('a pass in Hindi keeps its words and its number', () => {
  const code = codeOf({
    number: 'पास-007',
    partyName: 'रवि कुमार',
    partyCompany: '',
    lines: [line('सीमेंट', 40_000, 'बोरी')],
  });
  expect(examine(code)).toMatchObject({
    number: 'पास-007',
    pass: { receiver: 'रवि कुमार', goods: { lines: [line('सीमेंट', 40_000, 'बोरी')] } },
  });
});

test.each(['पास-007', 'گیٹ/27-00001', 'நுழைவுச்சீட்-000000001', 'AÑO-1'])(
  'the code of %s fits 33 mm too',
  (number) => {
    for (let count = 1; count < 8; count++) {
      const replaces = { number: number.replace(/.$/, '0'), trip: 'ABCDEFGHIJKL', reissues: 1 };
      const code = codeOf({
        number,
        replaces,
        lines: Array(count).fill(line('Galvanised hexagon bolt M10')),
      });
      expect(examine(code)).toMatchObject({ number, pass: { vehicleNo: 'MH12AB1234', replaces } });
      expect(qrCode(code).modules).toBeLessThanOrEqual(65);
    }
  },
);

test('the guard is told the packs where there is room, and the lines come first', () => {
  const boxes = { ...line('Hex bolt M10', 230_000), packName: 'box', packSize: 100_000, packQuantity: 2000 };
  const firstOf = (count: number) =>
    examine(codeOf({ lines: Array(count).fill(boxes) })).pass!.goods.lines[0];
  expect(firstOf(2)).toEqual(line('HEX BOLT M10 (2 BOX + 30)', 230_000, 'PCS'));
  expect(firstOf(5)).toEqual(line('HEX BOLT M10', 230_000, 'PCS'));
});

describe('a changed code is never a true pass with other content', () => {
  const code = codeOf({ replaces: { number: 'GP-00041', trip: 'ABCDEFGHIJKL', reissues: 1 } });
  const truth = examine(code);
  const check = (changed: string) => {
    const examined = examine(changed);
    if (examined.pass) expect(examined).toEqual(truth);
    return examined.pass !== null;
  };

  test('at each place in turn: only the check code, which is not signed, can differ', () => {
    const places = [...code].flatMap((was, at) =>
      check(code.slice(0, at) + (was === 'A' ? 'B' : 'A') + code.slice(at + 1)) ? at : [],
    );
    expect(places).toEqual([9, 10, 11, 12, 14, 15, 16, 17, 19, 20, 21, 22]);
  });

  test('with any character changed, added or dropped', () => {
    const character = fc.oneof(
      fc.stringMatching(/^[A-Za-z\d -]?$/),
      fc.string({ unit: 'binary', maxLength: 1 }),
    );
    fc.assert(
      fc.property(fc.noBias(fc.nat(code.length)), fc.nat(1), character, (at, dropped, added) => {
        check(code.slice(0, at) + added + code.slice(at + dropped));
      }),
      { seed: 19, numRuns: 600 },
    );
  });

  test('and Caps Lock changes nothing', () => expect(check(code.toLowerCase())).toBe(true));
});

test('the program in the docs checks a pass with Node’s own crypto', async () => {
  const page = readFileSync('docs/pass-code.md', 'utf8');
  const program = /```js\n(.*?)```/s.exec(page)![1]!.replace(/^import .*/, '');
  const isGenuine = new Function('createPublicKey', 'verify', `${program}; return isGenuine;`)(
    createPublicKey,
    verify,
  );
  const store = await aStore();
  const { code } = await store.issue();
  expect(isGenuine(code, await store.pairingCode())).toBe(true);
  expect(isGenuine(code.replace('-40-', '-90-'), await store.pairingCode())).toBe(false);

  // The page's example stands for the passes that are already on paper.
  const [example, paired] = [/^GP-00042 .*/m, /^GATEPAIR1-.*/m].map((start) => start.exec(page)![0]);
  expect(isGenuine(example, paired)).toBe(true);
  expect(examineCode(example!, [readPairingCode(paired!).value], isSignedBy).pass).toMatchObject({
    issuedAt: Date.UTC(2026, 2, 10, 9, 30),
    vehicleNo: 'MH12AB1234',
    receiver: 'RAVI KUMAR, ACME',
    goods: { lines: [line('CEMENT OPC 53', 40_000, 'BAG'), line('WIRE', 12_500, 'KG')] },
  });
});

test('a pairing code is found in a chat message, and refused when any of it is lost or changed', () => {
  const code = writePairingCode(pairing);
  expect(readPairingCode(`[10/03, 09:31] Store: ${code.toLowerCase()}\nUse this`)).toEqual({
    ok: true,
    value: pairing,
  });
  expect(readPairingCode(code.slice(0, -3))).toEqual(refusal('pairingCodeDamaged'));
  expect(readPairingCode(code.replace('-24-', '-94-'))).toEqual(refusal('pairingCodeDamaged'));
  expect(readPairingCode(codeOf())).toEqual(refusal('notAPairingCode'));
});
