import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test(
  'buying 1,000 EUR at 37.00 totals 37,000.00 TRY',
  { tag: '@acceptance-4' },
  async ({ phone }) => {
    await phone.openApp('/finder');

    await phone.chooseInstrument('Euro');
    await phone.fillField('Amount', '1,000');

    await expect(phone.getControl('region', 'Best price')).toContainText(
      /Lale Döviz.*You pay37,000\.00 TRY/,
    );
  },
);

test(
  'denied location disables the 5 km option and says why',
  { tag: '@acceptance-5' },
  async ({ phone }) => {
    await phone.denyLocation();

    await phone.openApp('/finder');

    await expect(phone.getControl('radio', 'Within 5 km')).toBeDisabled();
    await expect(phone.getText('Location is off for Rayiç')).toBeVisible();
  },
);

test(
  'the Anatolian Side filter leaves only Anatolian shops',
  { tag: '@acceptance-6' },
  async ({ phone, page }) => {
    await phone.openApp('/finder');

    await phone.selectOption('Anatolian Side');

    await expect(page.getByText(/ Döviz$/)).toHaveText(['Çınar Döviz']);
  },
);

test('a basket shows the best single shop and the split', async ({ phone }) => {
  await phone.openApp('/finder');

  await phone.fillWeddingBasket();

  await expect(phone.getControl('region', 'Best price')).toContainText(
    /Sedef Kuyumculuk.*133,200\.00 TRY/,
  );
  await expect(phone.getControl('region', 'Each item at its best shop')).toContainText(
    /2 shops.*132,900\.00 TRY.*₺300\.00 less/,
  );
});
