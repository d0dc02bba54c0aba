/** Runs in the page. Returns a description of each accessibility or layout fault on the screen. */
export function findLayoutFaults(): string[] {
  const MIN_TOUCH_SIZE = 44;
  const CONTROLS =
    '[role=button], [role=radio], [role=switch], [role=tab], [role=link], input, textarea';

  const isShown = (element: Element) =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const getName = (element: Element) => element.ariaLabel ?? element.textContent;

  function isInHorizontalScroller(element: Element | null): boolean {
    if (!element) return false;
    return (
      getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement)
    );
  }

  /** Returns the words of `node` that do not fit on one line. Browsers break them mid-word. */
  function findBrokenWords(node: Node): string[] {
    // Addresses and package names can be longer than a line at any size.
    const text = node.textContent.replace(/\S*\p{L}[.@/-]\p{L}\S*/gu, (address) =>
      ' '.repeat(address.length),
    );
    return [...text.matchAll(/[\p{L}\d]+(?:[.,:]\d+)*/gu)]
      .filter((match) => {
        const range = document.createRange();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        return range.getClientRects().length > 1;
      })
      .map(([word]) => word);
  }

  const faults: string[] = [];
  for (const control of [...document.querySelectorAll(CONTROLS)].filter(isShown)) {
    const { offsetWidth: width, offsetHeight: height } = control as HTMLElement;
    // The browser's stand-in for the native header has its own small back button.
    const isHeaderBack = /back$/i.test(getName(control));
    if (!getName(control)) faults.push(`unlabelled control: ${control.outerHTML.slice(0, 80)}`);
    if (Math.min(width, height) < MIN_TOUCH_SIZE && !isHeaderBack) {
      faults.push(`small control (${width} × ${height}): ${getName(control)}`);
    }
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement;
    if (!node.textContent.trim() || !isShown(element)) continue;
    const { left, right } = element.getBoundingClientRect();
    const isOffScreen = left < -1 || right > window.innerWidth + 1;
    if (isOffScreen && !isInHorizontalScroller(element))
      faults.push(`off screen: ${node.textContent}`);
    if (element.clientWidth > 0 && element.scrollWidth > element.clientWidth + 1) {
      faults.push(`clipped: ${node.textContent}`);
    }
    faults.push(...findBrokenWords(node).map((word) => `broken word: ${word}`));
  }
  return faults;
}
