// Both functions run inside the page.

/** Lists text and images that stick out sideways, other than in a horizontal scroller. */
export function findClippedElements(): string[] {
  function isInsideScroller(element: Element | null): boolean {
    return (
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        isInsideScroller(element.parentElement))
    );
  }
  return [...document.querySelectorAll('[dir="auto"], [role="img"]')]
    .filter(element => {
      const {left, right, width} = element.getBoundingClientRect();
      const isOutside =
        width > 0 && (left < -1 || right > window.innerWidth + 1);
      return (
        isOutside &&
        !element.closest('[aria-hidden="true"]') &&
        !isInsideScroller(element)
      );
    })
    .map(element => element.ariaLabel ?? element.textContent);
}

/** Lists controls under 48 points. Links inside a sentence are exempt, as in WCAG. */
export function findSmallTargets(): string[] {
  return [
    ...document.querySelectorAll(
      'button, input, [role="tab"], [role="checkbox"], [role="radio"], div[role="link"]',
    ),
  ]
    .filter(element => {
      const {width, height} = element.getBoundingClientRect();
      return width > 0 && Math.round(Math.min(width, height)) < 48;
    })
    .map(element => element.ariaLabel ?? element.textContent);
}
