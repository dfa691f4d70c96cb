// These functions run in the page.

/** Doubles text as a phone's font setting does: type and line height, not boxes or icons. The result undoes it. */
export function doubleText() {
  const hasText = (element: Element) =>
    element.matches('input, textarea') ||
    [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
  const sizes = [...document.body.querySelectorAll<HTMLElement>('div, span, h1, input, textarea')]
    .filter(hasText)
    .map((element) => ({ element, style: element.style.cssText, ...pickFont(getComputedStyle(element)) }))
    .filter(({ family }) => !family.includes('MaterialDesignIcons'));
  function pickFont({ fontSize, lineHeight, fontFamily }: CSSStyleDeclaration) {
    return { size: parseFloat(fontSize), height: parseFloat(lineHeight), family: fontFamily };
  }
  for (const { element, size, height } of sizes) {
    // The tab bar's labels have `maxFontSizeMultiplier`.
    const scale = element.closest('[role=navigation]') ? 1.4 : 2;
    element.style.fontSize = `${size * scale}px`;
    if (height) element.style.lineHeight = `${height * scale}px`;
  }
  // A browser shrinks any text to fit its row. A phone shrinks only text that asks for it.
  const asOnPhones = document.head.appendChild(document.createElement('style'));
  asOnPhones.textContent = ':where(div[dir=auto], h1) { flex-shrink: 0; min-width: 0; max-width: 100% }';
  return {
    undo() {
      asOnPhones.remove();
      for (const { element, style } of sizes) element.style.cssText = style;
    },
  };
}

/** Texts and icons that reach past the screen or a box that hides them, where no scrolling brings them back. */
export function clippedTexts() {
  const clipped: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const own = node.parentElement!;
    if (
      !node.textContent?.trim() ||
      !own.checkVisibility({ opacityProperty: true, visibilityProperty: true })
    )
      continue;
    const range = document.createRange();
    range.selectNodeContents(node);
    const text = range.getBoundingClientRect();
    let [scrollsX, scrollsY] = [false, false];
    for (let box: Element | null = own; box && text.width > 0; box = box.parentElement) {
      const style = getComputedStyle(box);
      // Shortened on purpose, with an ellipsis to say so.
      if (style.webkitLineClamp !== 'none' || style.textOverflow === 'ellipsis') break;
      scrollsX ||= /auto|scroll/.test(style.overflowX);
      scrollsY ||= /auto|scroll/.test(style.overflowY);
      const edge = box.getBoundingClientRect();
      const pastSide = !scrollsX && (text.left < edge.left - 2 || text.right > edge.right + 2);
      const pastEnd = !scrollsY && (text.top < edge.top - 4 || text.bottom > edge.bottom + 4);
      if (style.overflow !== 'visible' && (pastSide || pastEnd)) {
        clipped.push(node.textContent);
        break;
      }
    }
  }
  return clipped;
}
