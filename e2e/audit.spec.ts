import { expect, test } from '@playwright/test';
import { findAxeViolations } from './support/audit';
import { findLayoutDefects } from './support/layoutDefects';

// Verifies that the checks behind `auditScreen` can fail.

test('the axe check reports faint text', async ({ page }) => {
  const html = '<p style="color: #ccc">Faint text</p>';
  await page.setContent(`<main>${html}</main>`);
  expect(await findAxeViolations(page.getByRole('main'))).toEqual([`color-contrast: ${html}`]);
});

test.describe('the layout check', () => {
  const CASES = [
    {
      name: 'reports text over text',
      html: '<div>First</div><div style="margin-top: -14px">Second</div>',
      expected: ['overlap: First and Second'],
    },
    {
      name: 'reports text over an icon',
      html: '<svg width="20" height="20" style="position: absolute"></svg>Label',
      expected: ['overlap: Label and <svg>'],
    },
    {
      name: 'reports text that is wider than its box',
      html: '<div style="width: 20px">Blutdruck</div>',
      expected: ['clipped: Blutdruck'],
    },
    {
      name: 'reports text that is cut off below',
      html: '<div style="height: 24px; overflow: hidden">First<br>Second</div>',
      expected: ['clipped: Second'],
    },
    {
      name: 'reports a value that is wider than its field',
      html: '<input value="1990" style="width: 12px">',
      expected: ['clipped: 1990'],
    },
    {
      name: 'reports a number that wraps',
      html: '<div style="width: 30px; overflow-wrap: anywhere">10,000</div>',
      expected: ['split: 10,000'],
    },
    {
      name: 'accepts text that scrolls behind a footer',
      html: '<div style="height: 20px; overflow: auto">First<br>Second</div>Footer',
      expected: [],
    },
  ];

  for (const { name, html, expected } of CASES) {
    test(name, async ({ page }) => {
      await page.setContent(`<main style="font: 16px/20px sans-serif">${html}</main>`);
      expect(await page.getByRole('main').evaluate(findLayoutDefects)).toEqual(expected);
    });
  }
});
