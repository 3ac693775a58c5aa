/**
 * Lists the clipped, split and overlapping text under `root`, apart from inert layers.
 * Playwright serialises this function into the page, so it may reference nothing outside itself.
 */
export async function findLayoutDefects(root) {
  const TOLERANCE_PX = 1;
  // A text's rectangle includes the font's leading, which adjacent lines may share.
  const LEADING_RATIO = 0.2;

  // `onLayout` fires in a timer after a frame, and its state update renders in the next one.
  for (let frameIndex = 0; frameIndex < 2; frameIndex++) {
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => setTimeout(resolve));
  }

  const ancestorCache = new Map();
  /** The boxes of `element` and its ancestors up to `root`, innermost first. */
  function getAncestors(element) {
    if (!root.contains(element)) return [];
    if (!ancestorCache.has(element)) {
      const { overflowY } = getComputedStyle(element);
      const box = {
        rect: element.getBoundingClientRect(),
        isScrollable: ['auto', 'scroll'].includes(overflowY),
        isClipping: ['hidden', 'clip'].includes(overflowY),
      };
      ancestorCache.set(element, [box, ...getAncestors(element.parentElement)]);
    }
    return ancestorCache.get(element);
  }

  function trimLeading({ left, right, top, bottom, height }) {
    const leading = height * LEADING_RATIO;
    return { left, right, top: top + leading, bottom: bottom - leading };
  }

  function createItem(label, element, rects) {
    const ancestors = getAncestors(element);
    const scroller = ancestors.find(({ isScrollable }) => isScrollable);
    return { label, rects, ancestors, scroller, toast: element.closest('[role=status]') };
  }

  function collectWords() {
    const words = [];
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      if (node.parentElement.closest('[inert], textarea')) continue;
      for (const { 0: word, index } of node.data.matchAll(/\S+/g)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const rects = [...range.getClientRects()].filter(({ width }) => width > 0);
        words.push(createItem(word, node.parentElement, rects.map(trimLeading)));
      }
    }
    return words;
  }

  /** Icons, figures and fields, which no text may cover. A chart or a timer surrounds its labels. */
  function collectGraphics() {
    return [...root.querySelectorAll('svg:not(:has(text)), input, textarea')]
      .filter((element) => !element.closest('[inert], [role=timer]'))
      .map((element) =>
        createItem(`<${element.localName}>`, element, [element.getBoundingClientRect()]),
      );
  }

  const exceedsWidth = (inner, outer) =>
    inner.left < outer.left - TOLERANCE_PX || inner.right > outer.right + TOLERANCE_PX;
  const exceedsHeight = (inner, outer) =>
    inner.top < outer.top - TOLERANCE_PX || inner.bottom > outer.bottom + TOLERANCE_PX;

  function isClipped({ rects, ancestors, scroller }) {
    const horizontalBounds = ancestors.filter(({ rect }) => rect.width > 0);
    // Text beyond the edge of a scroll container can be scrolled to.
    const unscrolled = scroller ? ancestors.slice(0, ancestors.indexOf(scroller)) : ancestors;
    const verticalBounds = unscrolled.filter(({ isClipping }) => isClipping);
    return rects.some(
      (rect) =>
        horizontalBounds.some((box) => exceedsWidth(rect, box.rect)) ||
        verticalBounds.some((box) => exceedsHeight(rect, box.rect)),
    );
  }

  /** A word may wrap only at a hyphen, soft hyphen, dash or slash. An e-mail address has none. */
  function isSplit({ label, rects }) {
    const lineCount = new Set(rects.map(({ top }) => Math.round(top))).size;
    return lineCount > 1 && !/[-\u00AD–/@]/.test(label);
  }

  const intersectRects = (rects) => ({
    width:
      Math.min(...rects.map(({ right }) => right)) - Math.max(...rects.map(({ left }) => left)),
    height:
      Math.min(...rects.map(({ bottom }) => bottom)) - Math.max(...rects.map(({ top }) => top)),
  });

  function areOverlapping(first, second) {
    // A toast is opaque, and floats above the screen by design.
    if (first.toast !== second.toast) return false;
    // What has scrolled out of its container does not meet the header or footer beside it.
    const scrollers = first.scroller === second.scroller ? [] : [first.scroller, second.scroller];
    const viewports = scrollers.filter(Boolean).map(({ rect }) => rect);
    return first.rects.some((firstRect) =>
      second.rects.some((secondRect) => {
        const { width, height } = intersectRects([firstRect, secondRect, ...viewports]);
        return width > TOLERANCE_PX && height > TOLERANCE_PX;
      }),
    );
  }

  const words = collectWords();
  const overflowingInputs = [...root.querySelectorAll('input:not([inert] *)')].filter(
    (input) => input.scrollWidth > input.clientWidth + TOLERANCE_PX,
  );
  const items = [...words, ...collectGraphics()];
  return [
    ...words.filter(isClipped).map(({ label }) => `clipped: ${label}`),
    ...overflowingInputs.map(({ value }) => `clipped: ${value}`),
    ...words.filter(isSplit).map(({ label }) => `split: ${label}`),
    ...words.flatMap((word, index) =>
      items
        .slice(index + 1)
        .filter((other) => areOverlapping(word, other))
        .map((other) => `overlap: ${word.label} and ${other.label}`),
    ),
  ];
}
