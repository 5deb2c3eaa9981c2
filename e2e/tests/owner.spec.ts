import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test.beforeEach(async ({ phone }) => {
  await phone.signIn('owner@example.com');
  await phone.pressButton('My shop');
});

test(
  'autopilot with a 1% sell margin quotes 40.40 at a market sell of 40.00',
  { tag: '@acceptance-9' },
  async ({ phone, server }) => {
    await phone.getControl('switch', 'Autopilot').click();
    await phone.fillField('USD: Sell margin %', '1');
    await phone.pressButton('Save and turn on');

    await server.setRate('USD', 39.9, 40);

    await expect(phone.getControl('textbox', 'USD Sell')).toHaveValue('40.4000');
  },
);

test(
  'a quote with buy 35 and sell 34 is rejected',
  { tag: '@acceptance-10' },
  async ({ phone }) => {
    await phone.fillField('USD Buy', '35');
    await phone.fillField('USD Sell', '34');

    await phone.pressButton('Save 1 change');

    await expect(phone.getText('The buy price must be below the sell price.')).toBeVisible();
  },
);

test('a saved price reaches another user’s open ranking', async ({ phone, otherPhone }) => {
  await otherPhone.openApp('/instruments/USD');
  const bestRow = otherPhone.getControl('link', /Best price/);
  await expect(bestRow).toContainText('Galata Döviz');

  await phone.fillField('USD Sell', '34.01');
  await phone.pressButton('Save 1 change');

  await expect(bestRow).toContainText(/Lale Döviz.*34\.0100/);
});

test('an uploaded photo appears on the shop’s page', async ({ phone }) => {
  await phone.selectOption('Showcase');
  await phone.uploadPhotos('assets/icon.png');
  await phone.getControl('button', 'Remove photo 1').waitFor();

  await phone.openApp('/instruments/USD');
  await phone.getControl('link', /Lale Döviz/).click();

  await expect(phone.getControl('img', 'Photo 1 of 1')).toHaveJSProperty('naturalWidth', 1024);
});
