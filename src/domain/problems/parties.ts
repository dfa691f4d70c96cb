export type PartiesProblem =
  | { code: 'partyMissing' | 'samePartyTwice' }
  /** `name` is what the party is called now, which differs from the typed name after a merge. */
  | { code: 'duplicateParty'; name: string };
