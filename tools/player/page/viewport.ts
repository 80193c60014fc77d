import type {RefObject} from 'preact';
import {useLayoutEffect} from 'preact/hooks';

export function prefersReducedMotion(): boolean {
  return matchMedia('(prefers-reduced-motion: reduce)').matches;
}

export function hideKeyboard(): void {
  document.querySelector<HTMLElement>('.text-box:focus')?.blur();
}

export function scrollToStage(): void {
  scrollTo({top: 0, behavior: prefersReducedMotion() ? 'auto' : 'smooth'});
}

/** Keeps `anchor` under the finger while content above it resizes. Safari has no overflow-anchor. */
export function useScrollAnchor(
  anchor: RefObject<Element>,
  isEnabled: boolean,
): void {
  const previousTop = isEnabled
    ? anchor.current?.getBoundingClientRect().top
    : undefined;
  useLayoutEffect(() => {
    const top = anchor.current?.getBoundingClientRect().top;
    if (previousTop !== undefined && top !== undefined && top !== previousTop) {
      scrollBy(0, top - previousTop);
    }
  });
}
