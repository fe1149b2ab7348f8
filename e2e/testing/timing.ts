import type { Locator } from '@playwright/test';

/** From a tap until a frame with `selector` is drawn. Timed inside the page, so that Playwright's round trips stay out. */
export function timeTap(button: Locator, selector: string) {
  return button.evaluate(async (element: HTMLElement, wanted) => {
    const start = performance.now();
    element.click();
    do await new Promise(requestAnimationFrame);
    while (!document.querySelector(wanted));
    // A task queued from an animation frame runs once that frame is drawn.
    await new Promise((resolve) => setTimeout(resolve));
    return performance.now() - start;
  }, selector);
}

export const median = (values: number[]) => values.toSorted((a, b) => a - b)[values.length >> 1];
