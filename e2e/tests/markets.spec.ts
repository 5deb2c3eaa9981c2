import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('a rise since the previous close is green', { tag: '@acceptance-2' }, async ({ phone }) => {
  await phone.openApp();

  const change = phone.getControl('button', /^US Dollar/).getByText('+0.65%');

  await expect(change).toHaveCSS('color', 'rgb(4, 120, 87)');
});

test('a market update reaches the open screen', async ({ phone, server }) => {
  await phone.openApp();
  await expect(phone.getText('Live')).toBeVisible();

  await server.setRate('USD', 34.5, 34.6);

  await expect(phone.getControl('button', /^US Dollar/)).toContainText('34.6000');
});

test(
  'shops are ranked by ascending sell price in buy mode',
  { tag: '@acceptance-3' },
  async ({ phone }) => {
    await phone.openApp();

    await phone.pressButton(/^US Dollar/);

    await expect(phone.getControl('link', /Döviz/)).toContainText([
      '34.0500',
      '34.1000',
      '34.2000',
    ]);
  },
);

test('the crosshair keeps its price through a market update', async ({ phone, server }) => {
  await phone.openApp('/instruments/USD');
  const chart = phone.getControl('img', /^Price chart/);
  await phone.showCrosshair();

  await server.setRate('USD', 34.5, 34.6);
  await phone.getText('₺34.6000').waitFor();

  await expect(chart).toHaveText(/3\d\.\d{4} · \d\d:\d\d/);
});

test(
  'an offline cold start shows cached rates and the banner',
  { tag: '@acceptance-12' },
  async ({ phone, page }) => {
    await phone.openApp();
    await phone.waitUntilPersisted('rates', 'USD');
    await phone.blockServer();

    await page.reload();

    await expect(phone.getControl('alert')).toHaveText(/You’re offline\. Last updated .*\d\d:\d\d/);
    await expect(phone.getControl('button', /^US Dollar/)).toContainText('34.1200');
  },
);
