import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('the star follows the viewport', async ({ phone, page }) => {
  await phone.openApp('/map');
  const star = phone.getControl('img', /^Best in this area/);
  await expect(star).toHaveAccessibleName(/Galata Döviz/);

  await page.mouse.move(300, 250);
  await page.mouse.down();
  await page.mouse.move(70, 250, { steps: 5 });
  // Coming to rest before the release prevents inertial panning.
  await page.mouse.move(69, 250, { steps: 20 });
  await page.mouse.up();

  await expect(star).toHaveAccessibleName(/Çınar Döviz/);
});

test('a pin leads through its sheet to the shop', async ({ phone }) => {
  await phone.openApp('/map');

  await phone.getControl('img', /^Çınar Döviz/).click();
  await phone.getControl('link', /Çınar Döviz/).click();

  await expect(phone.getText('Bahariye Caddesi, Kadıköy')).toBeVisible();
});

test('Banks shows 16 rows', async ({ phone }) => {
  await phone.openApp('/more');

  await phone.pressButton('Banks');

  await expect(phone.getControl('row')).toHaveCount(16);
});

test('the converter turns dollars into lira', async ({ phone }) => {
  await phone.openApp('/converter');

  await phone.fillField('US Dollar', '200');

  await expect(phone.getControl('textbox', 'Turkish Lira')).toHaveValue('6,817.00');
});

test('the converter turns lira into dollars', async ({ phone }) => {
  await phone.openApp('/converter');

  await phone.fillField('Turkish Lira', '1.704,25');

  await expect(phone.getControl('textbox', 'US Dollar')).toHaveValue('50');
});
