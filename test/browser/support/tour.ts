import axe from 'axe-core';
import { createInstance } from 'i18next';

import { en } from '../../../locales/en';
import { es } from '../../../locales/es';
import { expect, test } from './fixtures';

const SMALL = { width: 320, height: 640 };
const PHONE = { width: 390, height: 844 };
const WIDE = { width: 1100, height: 800 };
const SETTLE_MS = 700;

const EVERY_LOOK = ['light', 'dark'].flatMap((colorScheme) =>
  [SMALL, WIDE, PHONE].map((viewport) => ({ colorScheme, viewport })),
);

/** The tests see each screen at its easiest and hardest; `npm run screenshots` sees every look. */
const VISITORS = [
  { locale: 'en-GB', country: 'uk', texts: en, look: { colorScheme: 'light', viewport: PHONE } },
  { locale: 'es-ES', country: 'es', texts: es, look: { colorScheme: 'dark', viewport: SMALL } },
];

async function seriousFindings(page) {
  if (!(await page.evaluate('!!window.axe'))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate("axe.run({ resultTypes: ['violations'] })");
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/**
 * Walks through screens in both languages. Each `shot(name)` checks what is showing with axe and
 * for untranslated keys, and saves it as screenshots/NAME.LANGUAGE.THEME.WIDTH.png.
 */
export function tour(title, walk) {
  for (const { locale, country, texts, look } of VISITORS) {
    const lng = locale.slice(0, 2);
    test.describe(locale, () => {
      test.use({ locale, ...look });
      test(`tour: ${title}`, async ({ page, context, server, enter }, { project }) => {
        const t = await createInstance().init({
          lng,
          resources: { [lng]: { translation: texts } },
          interpolation: { escapeValue: false },
        });
        const rawKey = new RegExp(`\\b(${Object.keys(texts).join('|')})\\.[a-z]\\w+|{{`);

        const shot = async (name) => {
          for (const { colorScheme, viewport } of project.name === 'screenshots'
            ? EVERY_LOOK
            : [look]) {
            await page.emulateMedia({ colorScheme });
            await page.setViewportSize(viewport);
            await page.waitForTimeout(SETTLE_MS);
            const path = `screenshots/${name}.${lng}.${colorScheme}.${viewport.width}.png`;
            await page.screenshot({ path, animations: 'disabled' });
            if (viewport === look.viewport)
              expect.soft(await seriousFindings(page), path).toEqual([]);
          }
          expect.soft(await page.locator('body').innerText(), name).not.toMatch(rawKey);
        };
        await walk({ page, context, server, enter, country, t, shot });
      });
    });
  }
}
