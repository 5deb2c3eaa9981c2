import { test } from '../support/fixtures';

test('owner setup', async ({ phone, captureScreenshot }) => {
  const { t } = phone;
  await phone.allowLocation();
  await phone.openApp('/owner');
  await phone.getText(t('owner.guestTitle')).waitFor();
  await captureScreenshot('owner-guest');
  await phone.signIn('user@example.com');
  await phone.pressButton(t('owner.entry'));
  await phone.fillField(t('owner.name'), 'Nilüfer Döviz');
  await phone.fillField(t('owner.address'), 'Nuruosmaniye Caddesi No: 12, Fatih');
  await phone.fillField(t('owner.lat'), '41,03');
  await phone.fillField(t('owner.lng'), '29,002');
  await captureScreenshot('owner-setup-pin-at-sea');
  await phone.pressButton(t('location.useLocation'));
  await captureScreenshot('owner-setup-details');
  await phone.pressButton(t('common.continue'));
  await captureScreenshot('owner-setup-hours');
  await phone.pressButton(t('common.continue'));
  await phone.fillField(t('owner.phone'), '123 45');
  await phone.pressButton(t('owner.submit'));
  await captureScreenshot('owner-setup-contacts-error');
  await phone.fillField(t('owner.phone'), '0532 123 45 67');
  await phone.pressButton(t('owner.submit'));
  await phone.getText(t('owner.submitted')).click();
  await captureScreenshot('owner-pending');
});

test('owner dashboard', async ({ phone, captureScreenshot }) => {
  const { t } = phone;
  await phone.signIn('owner@example.com');
  await phone.pressButton(t('owner.entry'));
  await phone.pressButton(t('autopilot.margins'));
  await captureScreenshot('owner-autopilot');
  await phone.pressButton(t('autopilot.saveAndStart'));
  await phone.fillField(`GBP ${t('market.side.buy')}`, '44.1');
  await phone.fillField(`GBP ${t('market.side.sell')}`, '43.95');
  await phone.pressButton(t('ownerPrices.saveChanges', { count: 1 }));
  await phone.getText(t('ownerPrices.notSaved')).click();
  await captureScreenshot('owner-prices');
  await phone.selectOption(t('owner.tabs.showcase'));
  await captureScreenshot('owner-showcase-empty');
  await phone.uploadPhotos(
    'assets/icon.png',
    'assets/splash-icon.png',
    'node_modules/circle-flags/flags/tr.svg',
  );
  await phone.getControl('button', t('common.retry')).waitFor();
  await captureScreenshot('owner-showcase');
  await phone.pressButton(t('owner.stepTitles.details'));
  await phone.pressButton(t('common.back'));
  await captureScreenshot('owner-discard-changes');
  await phone.openApp('/instruments/USD');
  await phone.getControl('link', /Lale/).click();
  await captureScreenshot('shop-detail-photos');
});
