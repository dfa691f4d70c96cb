/** A browser keeps no files in transit. */
export function clearOutbox(): void {}
