/** Runs in the page, so it cannot reference anything outside its own body. */
export function findLayoutDefects(): string[] {
  const TOLERANCE = 1;
  const MIN_TOUCH_TARGET = 44;
  const defects: string[] = [];

  function isExposed(element: Element) {
    return (
      element.checkVisibility() && !element.closest('[aria-hidden="true"]')
    );
  }

  // Text that is wholly outside a clipping ancestor is hidden, not cut.
  function isCutByAncestor(element: Element, box: DOMRect) {
    for (
      let ancestor = element.parentElement;
      ancestor;
      ancestor = ancestor.parentElement
    ) {
      const {overflowY} = getComputedStyle(ancestor);
      const {right, bottom} = ancestor.getBoundingClientRect();
      if (box.right > right + TOLERANCE && overflowY !== 'visible') {
        return true;
      }
      if (overflowY === 'auto') {
        return false;
      }
      if (
        overflowY !== 'visible' &&
        box.top < bottom - TOLERANCE &&
        box.bottom > bottom + TOLERANCE
      ) {
        return true;
      }
    }
    return false;
  }

  function checkText(node: Node, element: Element) {
    const text = node.textContent!;
    const box = element.getBoundingClientRect();
    if (
      box.left < -TOLERANCE ||
      box.right > innerWidth + TOLERANCE ||
      isCutByAncestor(element, box)
    ) {
      defects.push(`Clipped text: ${text}`);
    }
    for (const {0: word, index} of text.matchAll(/[\p{L}\d]+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (new Set([...range.getClientRects()].map(({top}) => top)).size > 1) {
        defects.push(`Word broken across lines: ${word}`);
      }
    }
  }

  const walker = document.createTreeWalker(
    document.getElementById('phone')!,
    NodeFilter.SHOW_TEXT,
  );
  while (walker.nextNode()) {
    if (isExposed(walker.currentNode.parentElement!)) {
      checkText(walker.currentNode, walker.currentNode.parentElement!);
    }
  }

  const controls = document.querySelectorAll(
    '[role=button], [role=tab], [role=radio], [role=switch], input, textarea',
  );
  for (const control of [...controls].filter(isExposed)) {
    const {left, right, width, height} = control.getBoundingClientRect();
    if (Math.min(width, height) < MIN_TOUCH_TARGET - TOLERANCE) {
      defects.push(
        `Touch target of ${width} × ${height}: ${control.ariaLabel}`,
      );
    }
    if (
      (left < -TOLERANCE || right > innerWidth + TOLERANCE) &&
      !control.closest('[data-testid=board]')
    ) {
      defects.push(`Horizontal overflow: ${control.ariaLabel}`);
    }
  }
  return [...new Set(defects)];
}
