import { expect } from '@playwright/test';
import axe from 'axe-core';
import { captureScreen } from './actions';

export const SMALL_PHONE = { width: 360, height: 640 };
/** `region` is slow, and its violations are never serious. */
const AXE_OPTIONS = { resultTypes: ['violations'], rules: { region: { enabled: false } } };

/** Goes to `path` as the browser's Back button does, which is several times faster than loading the app again. */
export function navigateInApp(page, path) {
  return page.evaluate(async (url) => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise(requestAnimationFrame);
  }, path);
}

async function findAccessibilityViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async (options) => (await window.axe.run(options)).violations,
    AXE_OPTIONS,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

/** Runs in the page. A vertical list clips what sticks out of it, so the document's own width shows nothing. */
function findOverflowingElements() {
  function isInHorizontalScroller(element) {
    if (!element) return false;
    const { overflowX, overflowY } = getComputedStyle(element);
    return (overflowX === 'auto' && overflowY === 'hidden') || isInHorizontalScroller(element.parentElement);
  }
  return [...document.querySelectorAll('[dir="auto"], button, input')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(element);
    })
    .map((element) => element.textContent || element.outerHTML);
}

/** The assertions are soft, so that one run reports every faulty screen. */
export async function auditScreen(page, name) {
  expect.soft(await findAccessibilityViolations(page), `${name}: axe violations`).toEqual([]);
  expect.soft(await page.evaluate(findOverflowingElements), `${name}: horizontal overflow`).toEqual([]);
  if (process.env.SCREENSHOT_DIR)
    await page.screenshot({ path: `${process.env.SCREENSHOT_DIR}/${name}-${SMALL_PHONE.width}.png` });
  await captureScreen(page, name);
}
