/** Runs in the page. Gives the controls in front that are smaller than 48 by 48, each with its size. */
export function smallTargets() {
  const front = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  return [...front.querySelectorAll('[role=button], [role=link], button, a, input, textarea')]
    .filter((control) => control.checkVisibility({ visibilityProperty: true }))
    .filter((control) => !control.closest('[aria-hidden=true]'))
    .flatMap((control) => {
      // A switch is also thrown by its label, which fills the rest of its row.
      const target = control.matches('[role=switch]') ? control.parentElement!.parentElement! : control;
      const { width, height } = target.getBoundingClientRect();
      const name = control.getAttribute('aria-label') ?? control.textContent;
      return Math.round(Math.min(width, height)) < 48
        ? `${name}: ${Math.round(width)} x ${Math.round(height)}`
        : [];
    });
}
