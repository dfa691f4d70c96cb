interface Window {
  hasSheet: boolean;
}

/**
 * The app's dialogs as iOS stacks them. A system sheet opens on the one in front, and can answer the app while it is
 * still up. React Native closes a dialog with `dismissViewController`, which then closes the sheet and not the dialog.
 */
export const windows = {
  open: [] as Window[],
  /** Dialogs that were left on the screen in that way, invisible and taking every touch. A test fails on any. */
  stuck: 0,
  show() {
    const window = { hasSheet: false };
    windows.open.push(window);
    return function dismiss() {
      windows.open = windows.open.filter((other) => other !== window);
      if (window.hasSheet) windows.stuck++;
    };
  },
  showSheet() {
    const front = windows.open.at(-1);
    if (front) front.hasSheet = true;
  },
  /** Only the user's next press in the app shows that a sheet has gone. */
  sheetsGone() {
    for (const window of windows.open) window.hasSheet = false;
  },
};
