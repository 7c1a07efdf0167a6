import { addDays } from '@capazo/core/time';

import { screen } from './fixtures';

/** A Wednesday. Figures depend on the day, so their tests fix it. */
export const TODAY = '2026-09-23';

export const daysAgo = (days) => addDays(TODAY, -days);

export const fixToday = (page) => page.clock.setSystemTime(`${TODAY}T12:00:00`);

export const card = (page, name) => screen(page).getByRole('region', { name, exact: true });

export const scrollTo = (locator) => locator.evaluate((node) => node.scrollIntoView());
