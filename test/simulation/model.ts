// The books as a storekeeper would keep them on paper, sharing no code with the app. Amounts are thousandths.
// Each method changes the model and answers true, or leaves it alone and answers false.

export type Amounts = [itemId: number, amount: number][];

interface Item {
  stock: number;
  whole: boolean;
  archived: boolean;
}

interface Paper {
  kind: string;
  number: string;
  cancelled: boolean;
  lines: Map<number, number>;
  out?: Map<number, number>;
}

const CAP = 9_999_999_000;

function merged(amounts: Amounts) {
  const lines = new Map<number, number>();
  for (const [id, amount] of amounts) lines.set(id, (lines.get(id) ?? 0) + amount);
  return lines;
}

export class Model {
  items = new Map<number, Item>();
  papers: Paper[] = [];
  lastItemId = 0;
  prefixes: Record<string, string> = {
    pass: 'GP',
    inward: 'GRN',
    return: 'RET',
    writeOff: 'WOFF',
    count: 'CNT',
  };
  next: Record<string, number> = { GP: 1, GRN: 1, RET: 1, WOFF: 1, CNT: 1 };
  highest: Record<string, number> = {};
  lastCountId = 0;
  count: Map<number, { found: number; book: number }> | null = null;

  private fits(id: number, amount: number) {
    const item = this.items.get(id);
    return !!item && amount <= CAP && !(item.whole && amount % 1000 !== 0);
  }

  private usable(amounts: Amounts) {
    return amounts.every(
      ([id, amount]) => amount > 0 && this.fits(id, amount) && !this.items.get(id)!.archived,
    );
  }

  private move(changes: Iterable<[number, number]>, sign: number, capped = true) {
    const after = [...changes].map(([id, amount]) => {
      const item = this.items.get(id)!;
      return { item, stock: item.stock + sign * amount };
    });
    if (after.some(({ item, stock }) => stock < 0 || (capped && stock > item.stock && stock > CAP)))
      return false;
    for (const { item, stock } of after) item.stock = stock;
    return true;
  }

  private file(kind: string, lines: Map<number, number>, out?: Map<number, number>) {
    const prefix = this.prefixes[kind]!;
    const sequence = (this.highest[prefix] = this.next[prefix]!++);
    this.papers.push({
      kind,
      number: `${prefix}-${String(sequence).padStart(5, '0')}`,
      cancelled: false,
      lines,
      out,
    });
    return true;
  }

  private standing(kind: string, id: number) {
    const paper = this.papers[id - 1];
    return paper?.kind === kind && !paper.cancelled ? paper : undefined;
  }

  addItem(whole: boolean, stock: number) {
    if (stock > CAP || (whole && stock % 1000 !== 0)) return false;
    this.items.set(++this.lastItemId, { stock, whole, archived: false });
    return true;
  }

  deleteItem(id: number) {
    return !this.count?.has(id) && !this.papers.some((paper) => paper.lines.has(id)) && this.items.delete(id);
  }

  archive(id: number, archived: boolean) {
    const item = this.items.get(id);
    if (item) item.archived = archived;
    return !!item;
  }

  change(id: number, amount: number, sign: number) {
    return this.usable([[id, amount]]) && this.move([[id, amount]], sign);
  }

  setStock(id: number, amount: number) {
    if (!this.fits(id, amount) || this.items.get(id)!.archived) return false;
    const delta = amount - this.items.get(id)!.stock;
    return delta !== 0 && this.move([[id, delta]], 1);
  }

  issue(amounts: Amounts, returnable: boolean) {
    const lines = merged(amounts);
    if (!this.usable(amounts) || !this.move(lines, -1)) return false;
    return this.file('pass', lines, returnable ? new Map(lines) : undefined);
  }

  inward(amounts: Amounts) {
    return this.usable(amounts) && this.move(merged(amounts), 1) && this.file('inward', merged(amounts));
  }

  cancel(kind: 'pass' | 'inward', id: number) {
    const paper = this.standing(kind, id);
    if (!paper || !this.move(paper.out ?? paper.lines, kind === 'pass' ? 1 : -1, false)) return false;
    paper.out?.clear();
    paper.cancelled = true;
    return true;
  }

  settle(kind: 'return' | 'writeOff', passId: number, id: number, amount: number) {
    const out = this.standing('pass', passId)?.out;
    const left = (out?.get(id) ?? 0) - amount;
    if (!out || amount <= 0 || left < 0 || !this.fits(id, amount)) return false;
    if (left > 0) out.set(id, left);
    else out.delete(id);
    if (kind === 'return') this.move([[id, amount]], 1, false);
    return this.file(kind, new Map([[id, amount]]));
  }

  renumber(prefix: string, start: number) {
    if (start <= (this.highest[prefix] ?? 0)) return false;
    this.prefixes.pass = prefix;
    this.next[prefix] = start;
    return true;
  }

  startCount() {
    if (this.count || ![...this.items.values()].some((item) => !item.archived)) return false;
    this.count = new Map();
    this.lastCountId += 1;
    return true;
  }

  enterCount(id: number, found: number) {
    const item = this.items.get(id);
    if (!this.count || !item || !this.fits(id, found) || (item.archived && !this.count.has(id))) return false;
    this.count.set(id, { found, book: item.stock });
    return true;
  }

  postCount() {
    const entries = [...(this.count ?? [])];
    const differences = entries.map(([id, { found, book }]): [number, number] => [id, found - book]);
    if (entries.length === 0 || !this.move(differences, 1)) return false;
    this.count = null;
    return this.file('count', new Map(entries.map(([id, { found }]) => [id, found])));
  }

  discardCount() {
    const open = this.count !== null;
    this.count = null;
    return open;
  }
}
