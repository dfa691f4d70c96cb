import { GROUP_SEPARATOR } from '@/domain/scanning/gs1';

let pressedAt: number | undefined;

function onKeyDown(event: KeyboardEvent): void {
  pressedAt = event.timeStamp;
  // A scanner types the separator of a GS1 code as Ctrl+], for which a browser puts nothing in the field.
  if (event.ctrlKey && !event.altKey && event.key === ']') {
    event.preventDefault();
    document.execCommand('insertText', false, GROUP_SEPARATOR);
  }
}

window.addEventListener('keydown', onKeyDown, true);
window.addEventListener('keyup', (event) => (pressedAt = event.timeStamp), true);
for (const end of ['keyup', 'blur']) window.addEventListener(end, () => (pressedAt = undefined));

/** When a field's event happened. A busy page hears of keys late, and only the key's own event has its true time. */
export function keyTime(): number {
  return pressedAt ?? performance.now();
}
