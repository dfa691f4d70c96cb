/**
 * Stands in for `selectTextOnFocus`, which React Native for Web runs on a timer. A busy page handles keys before
 * timers, so that would select the first keys typed, and 1.005 would be saved as 5.
 */
export function selectText(input: HTMLInputElement): void {
  input.select();
  // Safari needs the timer, so the text is selected once more unless typing has begun.
  const again = setTimeout(() => document.activeElement === input && input.select());
  input.addEventListener('input', () => clearTimeout(again), { once: true });
}
