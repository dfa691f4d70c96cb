// Writes the fixtures beside this file: books kept by version 1.1.0, each with that version's own answers about them.
// Run it from an installed checkout of 1.1.0 (commit ec47bed): npx tsx PATH/TO/test/upgrade/write-format-2.js
// Given the path of a database as well, it only writes that one's answers, beside it.
const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { gzipSync } = require('node:zlib');

const MODULES = `src/data/audit.ts src/data/business src/data/count-lines src/data/counts src/data/documents
  src/data/drafts src/data/inward src/data/items src/data/new-items src/data/passes src/data/restore src/data/returns
  src/data/series src/data/signatures src/data/stock src/data/verify src/data/reports/adjustments
  src/data/reports/item-ledger src/data/reports/register src/data/reports/returnables src/data/reports/stock-summary
  src/domain/day src/domain/item src/domain/seal test/import/support test/reports/read-report test/support/books
  test/support/node-store test/support/random`;
const app = Object.assign({}, ...MODULES.split(/\s+/).map((name) => require(path.resolve(name))));

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const WORDS = [
  'Hex bolt',
  'रेत',
  'سیمنٹ',
  'Pipe <10mm & "A">',
  "O'Neil \\ Sons",
  'Peña 🚚',
  '50% / _x_',
  'Yard',
];

function storekeeper(store, clock, seed) {
  const { below, pick } = app.seededRandom(seed);
  const one = async (sql) => pick(await store.borrow((db) => db.query(sql))) ?? [0];
  const item = async () => (await one('SELECT id FROM items'))[0];
  const recent = (kind) => one(`SELECT id FROM documents WHERE kind = '${kind}' ORDER BY id DESC LIMIT 6`);
  const quantity = () => pick(['1', '2', '3', '7', '12', '0.25', '1.005']);
  const today = () => app.dayOf(clock.now);
  const reason = () => pick(['Damaged', 'damaged', 'Lost', ...WORDS]);
  const values = async (header = {}) => {
    const amounts = [];
    for (let left = 1 + below(3); left > 0; left--) amounts.push([await item(), quantity()]);
    const party = { partyName: pick(WORDS), partyCompany: pick(['', 'Harbour Steel']) };
    return app.passValues(amounts, { ...party, remarks: pick(['', 'Two\nlines']), ...header });
  };
  const settle = async (command) => {
    const [passId, itemId] = await one('SELECT document_id, item_id FROM outstanding');
    const lines = [{ itemId, quantity: pick(['1', '2', '0.25']) }];
    const datedOn = app.shiftDay(today(), -below(3));
    return store.write(command, { passId, lines, datedOn, note: pick(['', 'Dented']), reason: reason() });
  };
  const startCount = () => store.write(app.startCount, { categoryId: null, hideBook: below(2) === 0 });
  const openCount = async () => (await one('SELECT id FROM counts'))[0];
  let made = 0;

  const steps = {
    addItem: () =>
      store.write(app.createItem, {
        ...app.EMPTY_ITEM,
        ...{ name: `${pick(WORDS)} ${++made}`, sku: `S${made}`, unit: pick(['kg', 'kg', 'pcs', 'roll']) },
        ...{ barcode: pick(['', `890100000${made}`]), category: pick(['', 'Tools', 'Civil']) },
        ...{ opening: pick(['', '40', '300']), threshold: pick(['', '50']) },
      }),
    async addAndDeleteItem() {
      await store.write(app.deleteItem, (await steps.addItem()).value);
    },
    archive: async () => store.write(below(5) === 0 ? app.archiveItem : app.bringBackItem, await item()),
    import() {
      const rows = [1, 2, ++made].map((each) => `IMP${each},Imported ${each},${below(90)},kg`);
      return app.importInto(store, ['SKU,Name,Quantity,Unit', ...rows].join('\n'), {
        adjustReason: 'Import',
      });
    },
    pass: async () => store.write(app.issuePass, await values()),
    lend: async () =>
      store.write(
        app.issuePass,
        await values({ dueOn: app.shiftDay(today(), below(20)), purpose: 'Repair' }),
      ),
    async reissue() {
      const replaces = { id: (await recent('pass'))[0], reason: reason() };
      await store.write(app.issuePass, { ...(await values()), replaces });
    },
    cancel: async () => store.write(app.cancelPass, { id: (await recent('pass'))[0], reason: reason() }),
    inward: async () => store.write(app.recordInward, await values()),
    cancelInward: async () =>
      below(2) && store.write(app.cancelInward, { id: (await recent('inward'))[0], reason: reason() }),
    return: () => settle(app.recordReturn),
    writeOff: () => settle(app.writeOff),
    async cancelSettledLoan() {
      const [id] = await one(`SELECT id FROM documents WHERE due_on IS NOT NULL AND status = 'issued'
        AND id NOT IN (SELECT document_id FROM outstanding)`);
      if (below(3) === 0) await store.write(app.cancelPass, { id, reason: reason() });
    },
    receive: async () =>
      store.write(app.receiveStock, { itemId: await item(), quantity: quantity(), reason: reason() }),
    async adjust() {
      const mode = pick(['add', 'remove', 'set']);
      await store.write(app.adjustStock, { itemId: await item(), mode, quantity: '20', reason: reason() });
    },
    async countOne() {
      await startCount();
      const [itemId, stock] = await one('SELECT id, quantity FROM items WHERE NOT archived');
      const counted = String((stock + 1000 * pick([0, 1, -2])) / 1000);
      await store.write(app.enterCount, { countId: await openCount(), itemId, counted });
    },
    postCount: async () =>
      below(2) && store.write(app.postCount, { countId: await openCount(), note: pick(['', 'Month end']) }),
    async sign() {
      const kind = pick(['pass', 'inward', 'return']);
      const stroke = `M10 10L40 60L70 20L90 70L120 30L150 60L180 20L200 ${10 + below(50)}`;
      const role = pick(['issuer', 'driver', 'receiver']);
      await store.write(app.signDocument, { documentId: (await recent(kind))[0], kind, role, path: stroke });
    },
    async renumber() {
      const prefix = pick(['GP', 'GP/26-27']);
      const [highest] = await one(`SELECT highest FROM series WHERE prefix = '${prefix}'`);
      const values = { prefix, nextNumber: String(highest + 1 + below(3)), width: '5' };
      if (below(3) === 0) await store.write(app.saveSeries, { kind: 'pass', values });
    },
    async rename() {
      const { prefix, nextNumber } = await store.read(app.currentSeries, 'pass');
      const series = { prefix, nextNumber: String(nextNumber) };
      if (below(8) === 0) await app.setUpBusiness(store, { name: pick(WORDS), approverBox: true }, series);
    },
  };

  async function leaveWorkInHand() {
    const series = await store.read(app.currentSeries, 'pass');
    const raised = { ...series, highest: series.nextNumber + 2, nextNumber: series.nextNumber + 3 };
    await store.write((tx) => app.carryNumbers(tx, [raised]).then(() => ({ ok: true })));
    for (let left = 5; left > 0; left--) await steps.countOne();
    while (!(await steps.lend()).ok);
    const reissueOf = { id: (await one('SELECT max(id) FROM documents'))[0], reason: 'Wrong truck' };
    const reissue = await store.read(app.startDraft, { kind: 'pass', reissueOf, mark: '.' });
    await store.write(app.saveDraft, { ...reissue, token: 'reissue' });
    const content = { ...app.passValues([[await item(), '2.']]), atItems: true };
    await store.write(app.saveDraft, { token: 'half typed', kind: 'inward', content });
  }

  const choices = [...Object.values(steps), steps.pass, steps.pass, steps.lend, steps.countOne];
  return { addItem: steps.addItem, step: () => pick(choices)(), leaveWorkInHand, below };
}

async function keepBooks({ seed, steps, oddClock, damage }) {
  const clock = { now: Date.parse('2026-01-20T06:00:00Z') };
  const books = await app.openNodeStore({ now: () => clock.now });
  await app.setUpBusiness(books.store, { address: '14 Dock Road' });
  const keeper = storekeeper(books.store, clock, seed);
  for (let left = 8; left > 0; left--) await keeper.addItem();
  let [right, error] = [clock.now, 0];
  for (let left = steps; left > 0; left--) {
    if (!oddClock || keeper.below(3) > 0) right += keeper.below(16 * HOUR);
    if (oddClock && keeper.below(15) === 0) error = [0, 0, 0, 365 * DAY, -40 * DAY, -right][keeper.below(6)];
    clock.now = right + error;
    await keeper.step();
  }
  clock.now = right;
  await keeper.leaveWorkInHand();
  if (damage) {
    const triggers = await books.connection.query(
      `SELECT name, sql FROM sqlite_schema WHERE type = 'trigger'`,
    );
    const [drop, make] = [triggers.map(([name]) => `DROP TRIGGER ${name}`), triggers.map(([, sql]) => sql)];
    await books.connection.exec(['PRAGMA foreign_keys = OFF', ...drop, damage, ...make].join(';'));
  }
  await books.connection.exec('VACUUM');
  return books;
}

async function answersOf({ store, connection }) {
  const rows = (sql) => connection.query(sql);
  const [[now]] = await rows('SELECT created_at FROM movements ORDER BY id DESC LIMIT 1');
  const report = async (source, period, fields) =>
    (await app.readReport(source, store, { period, now })).map((row) =>
      fields.split(' ').map((field) => row[field] ?? null),
    );

  const instants = await rows(`SELECT created_at / ${HOUR / 2} * ${HOUR / 2} FROM movements GROUP BY 1`);
  const months = [];
  for (const month of new Set(instants.map(([at]) => app.dayOf(at).slice(0, 7)))) {
    const nextMonth = app.shiftDay(`${month}-28`, 4).slice(0, 7);
    const period = { from: `${month}-01`, to: app.shiftDay(`${nextMonth}-01`, -1) };
    // Ten years of a large store would not fit in one text.
    if (instants.length > 10_000 && months.length > 0 && !month.endsWith('-12')) continue;
    months.push({
      period,
      summary: await report(app.stockSummary, period, 'sku opening in out adjusted closing'),
      ledger: await report(app.itemLedger, period, 'sku type delta balance number'),
      adjustments: await report(app.adjustmentsByReason, period, 'sku delta reason'),
      register: await report(app.passRegister, period, 'number cancelReason first last reason'),
    });
  }

  const documents = [];
  for (const [id] of await rows('SELECT id FROM documents ORDER BY id')) {
    const { letterhead, parent, replaces, replacedBy, ...document } = await store.read(app.getDocument, id);
    const code = document.seal && app.verificationText(document.number, document.seal);
    documents.push({
      ...document,
      business: letterhead.name,
      parent: parent?.number ?? null,
      replaces: replaces?.number ?? null,
      replacedBy: replacedBy?.number ?? null,
      signatures: await store.read(app.getSignatures, id),
      code,
      verdict: code && (await store.read(app.verifyPass, code)).verdict,
    });
  }
  return {
    zone: process.env.TZ,
    now,
    findings: await store.read(app.auditBooks),
    items: await rows('SELECT id, sku, name, barcode, quantity, threshold, archived FROM items ORDER BY id'),
    series: await store.read(app.listSeries),
    gaps: await rows('SELECT series_id, first, last, reason, created_at FROM gaps ORDER BY id'),
    loans: await report(app.openReturnables, null, 'number dueOn sku issued stillOut'),
    drafts: await store.read(app.listDrafts),
    counts: await store.read(app.listOpenCounts),
    countEntries: await rows('SELECT count_id, item_id, counted, book FROM count_entries ORDER BY 1, 2'),
    documents,
    months,
  };
}

const nth = (kind, offset) => `(SELECT id FROM documents WHERE kind = '${kind}' LIMIT 1 OFFSET ${offset})`;
const FIXTURES = {
  steady: { seed: 1, steps: 700, zone: 'Asia/Kolkata' },
  'odd-clocks': { seed: 2, steps: 700, zone: 'America/Santiago', oddClock: true },
  tampered: {
    ...{ seed: 3, steps: 250, zone: 'Europe/Madrid' },
    damage: `UPDATE lines SET quantity = quantity + 1000 WHERE document_id = ${nth('pass', 8)};
      UPDATE items SET quantity = quantity + 5000 WHERE id = 2;
      DELETE FROM movements WHERE id = (SELECT min(id) FROM movements WHERE type = 'receive');
      DELETE FROM outstanding WHERE rowid = (SELECT min(rowid) FROM outstanding);
      DELETE FROM documents WHERE id = ${nth('inward', 1)}`,
  },
};

async function writeAnswers(books, stem) {
  writeFileSync(`${stem}.json.gz`, gzipSync(JSON.stringify(await answersOf(books))));
}

async function main([database]) {
  if (database) return writeAnswers(await app.openNodeStore({ bytes: readFileSync(database) }), database);
  for (const [name, fixture] of Object.entries(FIXTURES)) {
    process.env.TZ = fixture.zone;
    const books = await keepBooks(fixture);
    const stem = path.join(module.path, 'fixtures', name);
    await writeAnswers(books, stem);
    writeFileSync(`${stem}.db.gz`, gzipSync(books.bytes()));
  }
}

void main(process.argv.slice(2));
