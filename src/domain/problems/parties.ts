export type PartiesProblem =
  | { code: 'partyMissing' | 'samePartyTwice' }
  /** `id` and `name` are of the party that has the name now, which may have been merged into it. */
  | { code: 'duplicateParty'; id: number; name: string };
