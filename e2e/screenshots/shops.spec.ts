import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('map and shop detail', async ({ phone, server, captureScreenshot }) => {
  const { t } = phone;
  await server.loadFixture('demo');
  await server.setRate('USD', 34.05, 34.12);
  await phone.allowLocation();
  await phone.openApp('/map');
  await phone.getControl('img', new RegExp(t('map.bestInArea'))).click();
  await captureScreenshot('map-sheet');
  await phone.getControl('link').click();
  await captureScreenshot('shop-detail');
  await phone.pressButton(new RegExp(t('shop.hours')));
  await captureScreenshot('shop-detail-hours');
  await phone.pressButton(t('common.back'));

  await phone.openApp('/map');
  await phone.pressButton(t('map.locate'));
  await captureScreenshot('map-located');
  await phone.pressButton(t('map.showList'));
  await captureScreenshot('map-list');
  await phone.pressButton(t('map.showMap'));
  await expect(async () => {
    await phone
      .getControl('img', /^\d\d /)
      .first()
      .dispatchEvent('click');
    await phone.getText(t('map.clusterShops')).waitFor({ timeout: 2000 });
  }).toPass();
  await captureScreenshot('map-cluster-list');
});

test('map and shop states', async ({ phone, captureScreenshot }) => {
  const { t } = phone;
  await phone.denyLocation();
  await phone.openApp('/map');
  await phone.chooseInstrument(/Republic|Cumhuriyet/);
  await phone.pressButton(t('map.locate'));
  await captureScreenshot('map-empty-location-denied');
  await phone.openApp('/shops/00000000-0000-4000-8000-000000000099');
  await phone.getText(t('shop.inactiveTitle')).waitFor();
  await captureScreenshot('shop-detail-inactive');
});

test('banks and converter', async ({ phone, captureScreenshot }) => {
  const { t } = phone;
  await phone.openApp('/more');
  await phone.pressButton(t('banks.title'));
  await captureScreenshot('banks');
  await phone.chooseInstrument(/Republic|Cumhuriyet/);
  await captureScreenshot('banks-no-rates');
  await phone.pressButton(t('common.back'));
  await phone.pressButton(t('converter.title'));
  await captureScreenshot('converter');
  await phone.fillField(t('converter.lira'), '1,2,3');
  await captureScreenshot('converter-invalid-amount');
});
