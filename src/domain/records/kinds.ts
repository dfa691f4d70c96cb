import type { Signer } from './signature';
import type { MovementType } from '../items/stock';

export interface KindRules {
  /** It takes a number from a series, keeps the letterhead, and has a printout. Its items cannot be deleted. */
  numbered: boolean;
  /** History lists it. The others are reached from their item or their parent. */
  listed: boolean;
  /** Goods cross the gate with it, so it has a vehicle, and its remarks are not a reason. */
  crossing: boolean;
  /** It lets goods out of the gate, so it needs a vehicle, and has a check code, copies, Repeat and Reissue. */
  opensGate: boolean;
  /** Its goods go to another store of the business, so it names that store instead of a party. */
  betweenStores: boolean;
  /** It can be returnable, with a due date. */
  lends: boolean;
  /** It can be a delivery challan, whose lines have rates. */
  valued: boolean;
  /** How its lines move stock. A figure moves by its difference from the books, whatever the sign here. */
  moves: { type: MovementType; sign: 1 | -1 } | null;
  /** Its lines say what was on the shelf, so it takes up later changes to what came before. */
  figures: boolean;
  /** It puts the books right instead of following goods, so an open count must count its items again. */
  corrects: boolean;
  /** Its lines take goods off what is out on its parent. */
  settles: boolean;
  /** The word on the button that undoes it, or null if it is final. */
  undo: 'cancel' | 'undo' | null;
  /** Correct the date can move it. Its day is never before that of its parent. */
  movable: boolean;
  /** The issuer is the store's own person and the receiver is the other party, whichever way the goods go. */
  signers: readonly Signer[];
}

const NOTE = {
  numbered: false,
  listed: false,
  crossing: false,
  opensGate: false,
  betweenStores: false,
  lends: false,
  valued: false,
  moves: null,
  figures: false,
  corrects: false,
  settles: false,
  undo: null,
  movable: false,
  signers: [],
} as const;
const ENTRY = { ...NOTE, undo: 'undo', movable: true } as const;
const NUMBERED = { ...ENTRY, numbered: true, listed: true, signers: ['issuer'] } as const;
const CROSSING = { ...NUMBERED, crossing: true, signers: ['issuer', 'driver', 'receiver'] } as const;

const RULES = {
  pass: {
    ...CROSSING,
    opensGate: true,
    lends: true,
    valued: true,
    moves: { type: 'issue', sign: -1 },
    undo: 'cancel',
  },
  inward: { ...CROSSING, moves: { type: 'inward', sign: 1 }, undo: 'cancel' },
  return: { ...NUMBERED, moves: { type: 'return', sign: 1 }, settles: true, signers: ['issuer', 'receiver'] },
  writeOff: { ...NUMBERED, settles: true },
  count: { ...NUMBERED, moves: { type: 'count', sign: 1 }, figures: true, corrects: true },
  transfer: { ...CROSSING, betweenStores: true, moves: { type: 'transfer', sign: -1 } },
  opening: { ...ENTRY, moves: { type: 'opening', sign: 1 } },
  receipt: { ...ENTRY, moves: { type: 'receive', sign: 1 } },
  addition: { ...ENTRY, moves: { type: 'adjust', sign: 1 }, corrects: true },
  removal: { ...ENTRY, moves: { type: 'adjust', sign: -1 }, corrects: true },
  setTo: { ...ENTRY, moves: { type: 'adjust', sign: 1 }, figures: true, corrects: true },
  lotsGiven: { ...ENTRY, moves: { type: 'adjust', sign: 1 }, corrects: true },
  import: { ...ENTRY, listed: true, moves: { type: 'adjust', sign: 1 }, figures: true, corrects: true },
  deletion: { ...NOTE, moves: { type: 'adjust', sign: -1 }, movable: true },
  undo: { ...NOTE, corrects: true, movable: true },
  dateChange: { ...NOTE, corrects: true },
  dueChange: NOTE,
  signature: NOTE,
  gateLeft: NOTE,
  gateStopped: NOTE,
  olderBooks: NOTE,
} as const satisfies Record<string, KindRules>;

export type RecordKind = keyof typeof RULES;

/** What each kind of record may do. Code asks this table instead of comparing kinds. */
export const KINDS: Readonly<Record<RecordKind, KindRules>> = RULES;

type Trait = { [Name in keyof KindRules]: KindRules[Name] extends boolean ? Name : never }[keyof KindRules];

export type KindWith<Name extends Trait> = {
  [Kind in RecordKind]: (typeof RULES)[Kind][Name] extends true ? Kind : never;
}[RecordKind];

export function kindHas<Name extends Trait>(kind: RecordKind, trait: Name): kind is KindWith<Name> {
  return KINDS[kind][trait];
}

export function kindsWith<Name extends Trait>(trait: Name): KindWith<Name>[] {
  return (Object.keys(KINDS) as RecordKind[]).filter((kind) => kindHas(kind, trait));
}

export type NumberedKind = KindWith<'numbered'>;

/** The kinds that always have a series. */
export const SERIES_KINDS = ['pass', 'inward', 'return', 'writeOff', 'count'] as const;

/** Transfers get theirs with the second store, and returnable passes only if the user gives them one. */
export const ALL_SERIES_KINDS = [...SERIES_KINDS, 'transfer', 'returnable'] as const;
export type SeriesKind = (typeof ALL_SERIES_KINDS)[number];
