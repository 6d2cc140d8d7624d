import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import { join } from 'node:path';

const SCREENSHOT_HEIGHT = 1500;

async function findSeriousViolations(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, elements: nodes.map(({ html }) => html.slice(0, 300)) }));
}

/** Doubles every font size and line height except an icon's, as a browser does at 200% text size. */
export function doubleTextSize(page: Page) {
  return page.evaluateHandle(() => {
    const elements = [
      ...document.querySelectorAll('[dir="auto"]:not([aria-hidden]), input, textarea, select'),
    ];
    const sizes = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        fontSize: `calc(2 * ${fontSize})`,
        lineHeight: lineHeight === 'normal' ? lineHeight : `calc(2 * ${lineHeight})`,
      };
    });
    return elements.map((element, index) => element.animate([sizes[index]], { fill: 'forwards' }));
  });
}

async function saveScreenshots(page: Page, pathPrefix: string) {
  const viewport = page.viewportSize();
  const saveScreenshot = async (suffix: string, width: number, height: number) => {
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(300);
    await page.screenshot({ path: `${pathPrefix}-${suffix}.png` });
  };
  await saveScreenshot(String(viewport.width), viewport.width, viewport.height);
  if (viewport.width >= 768) return;
  await saveScreenshot('320', 320, SCREENSHOT_HEIGHT);
  const animations = await doubleTextSize(page);
  await saveScreenshot('320-large-text', 320, SCREENSHOT_HEIGHT);
  await animations.evaluate((list) => list.forEach((animation) => animation.cancel()));
  await page.setViewportSize(viewport);
}

/** Asserts that axe finds nothing serious. With SCREENSHOT_DIRECTORY set, also saves screenshots. */
export async function checkScreen(page: Page, name: string) {
  await page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .filter((animation) => animation.effect.getTiming().iterations === 1)
        .map((animation) => animation.finished),
    ),
  );
  await page.evaluate(async () => void (await document.fonts.ready));
  const { SCREENSHOT_DIRECTORY } = process.env;
  if (SCREENSHOT_DIRECTORY) await saveScreenshots(page, join(SCREENSHOT_DIRECTORY, name));
  expect.soft(await findSeriousViolations(page), `axe violations on ${name}`).toEqual([]);
}
