import type { Page } from '@playwright/test';
import axe from 'axe-core';

const MIN_TARGET_SIZE = 44;

const BROWSER_ONLY_RULES = [
  // A browser's Tab order, which a phone does not have.
  'scrollable-region-focusable',
  'aria-hidden-focus',
  // On a phone, a row's secondary text is its accessibility value or hint. The preview drops both.
  'label-content-name-mismatch',
];

export async function findAxeViolations(page: Page) {
  await page.evaluate(axe.source);
  return page.evaluate(async (disabledRules) => {
    const { violations } = await window.axe.run({
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
      resultTypes: ['violations'],
      rules: Object.fromEntries(disabledRules.map((rule) => [rule, { enabled: false }])),
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} in ${node.html.slice(0, 200)}`),
    );
  }, BROWSER_ONLY_RULES);
}

export function findSmallTargets(page: Page) {
  return page.evaluate((minSize) => {
    const roles = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];
    const selector = ['input', 'textarea', ...roles.map((role) => `[role=${role}]`)].join();
    return [...document.querySelectorAll<HTMLElement>(selector)]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
      .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
      .map((element) => `${element.ariaLabel} is ${element.offsetWidth} x ${element.offsetHeight}`);
  }, MIN_TARGET_SIZE);
}
