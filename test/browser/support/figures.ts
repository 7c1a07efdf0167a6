import { addDays } from '@capazo/core/time';

import { button, expect, screen } from './fixtures';

/** A Wednesday. Figures depend on the day, so their tests fix it. */
export const TODAY = '2026-09-23';

export const daysAgo = (days) => addDays(TODAY, -days);

export const fixToday = (page) => page.clock.setSystemTime(`${TODAY}T12:00:00`);

export const card = (page, name) => screen(page).getByRole('region', { name, exact: true });

/** Brings something to the top of the screen, with the pointer out of the way. */
export async function scrollTo(locator) {
  await locator.page().mouse.move(0, 0);
  await locator.evaluate((node) => node.scrollIntoView());
}

export const chartIn = (within) => within.getByRole('img', { name: /./ });

/**
 * Presses a button that goes back, and waits for the address to follow. On a busy machine the
 * browser can take so long that React Navigation lets it undo the next step.
 */
export async function leaveBy(page, name) {
  const address = page.url();
  await button(screen(page), name).click();
  await expect(page).not.toHaveURL(address);
}
