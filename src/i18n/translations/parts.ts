/** One subject's file of a translation: its strings, and the wording of its problems. */
type Part = Record<string, object>;

export function joinParts(parts: readonly Part[]): object {
  return Object.assign({}, ...parts, { problems: Object.assign({}, ...parts.map((part) => part.problems)) });
}
