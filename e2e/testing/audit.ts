import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** What the diner can use now: the open sheet, or else the screen in front. */
async function frontSelector(page: Page) {
  return (await page.getByRole('dialog').count()) > 0 ? '[role=dialog]' : 'body';
}

/** axe's serious and critical findings, for every rule or only the given ones. */
export async function findViolations(page: Page, rules?: string[]) {
  // The page has no frames, so axe need not open a second page to merge their results.
  const axe = new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .include(await frontSelector(page));
  const { violations } = await (rules ? axe.withRules(rules) : axe).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 160)} ${failureSummary}`),
    );
}

/** Targets under 44 pt, and text that runs off the screen or out of its box. */
export async function findLayoutFaults(page: Page) {
  return page.locator(await frontSelector(page)).evaluate((root) => {
    const shown = (selector: string) =>
      [...root.querySelectorAll<HTMLElement>(selector)].filter(
        (each) => each.checkVisibility() && !each.closest('[aria-hidden=true]'),
      );
    const name = (element: HTMLElement) => element.ariaLabel ?? element.innerText.slice(0, 40);

    const roles = ['button', 'tab', 'radio', 'checkbox', 'switch', 'slider', 'link'].map((role) => `[role=${role}]`);
    const small = shown(['input:not([type=file])', ...roles].join()).filter(
      (each) => Math.min(each.offsetWidth, each.offsetHeight) < 44,
    );
    const cut = shown('[dir=auto]').filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      return left < -1 || right > innerWidth + 1 || text.scrollWidth > text.clientWidth + 1;
    });
    return [...small.map((each) => `too small: ${name(each)}`), ...cut.map((each) => `cut off: ${name(each)}`)];
  });
}
