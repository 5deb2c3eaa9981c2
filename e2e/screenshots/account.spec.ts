import { test } from '../support/fixtures';

test('age gate', async ({ phone, captureScreenshot }) => {
  const { t } = phone;
  await phone.openFreshInstall();
  await phone.fillField(t('onboarding.birthDate'), '31021990');
  await phone.pressButton(t('common.continue'));
  await captureScreenshot('age-gate-error');
  await phone.fillField(t('onboarding.birthDate'), `1705${new Date().getFullYear() - 16}`);
  await phone.pressButton(t('common.continue'));
  await captureScreenshot('age-gate-confirmation');
  await phone.pressButton(t('onboarding.confirmDate'));
  await captureScreenshot('age-gate-blocked');
  await phone.pressButton(t('privacyNotice.title'));
  await captureScreenshot('privacy-notice');
});

test('sign-up and account', async ({ phone, server, captureScreenshot }) => {
  const { t } = phone;
  await phone.openFreshInstall();
  await phone.fillField(t('onboarding.birthDate'), '17051990');
  await phone.pressButton(t('common.continue'));
  await captureScreenshot('welcome');
  await phone.pressButton(t('signIn.withEmail'));
  await captureScreenshot('sign-in');
  await phone.fillField(t('signIn.email'), 'new@example.com');
  await phone.pressButton(t('signIn.sendCode'));
  await phone.fillField(t('signIn.code'), '000000');
  await captureScreenshot('email-code-wrong');
  await phone.fillField(t('signIn.code'), await server.getLatestEmailCode());
  await phone.getControl('checkbox').first().click();
  await captureScreenshot('sign-up');
  await phone.getControl('checkbox').last().click();
  await phone.pressButton(t('signIn.createAccount'));

  await phone.openTab(t('tabs.More'));
  await captureScreenshot('more');
  await phone.pressButton(new RegExp(t('more.theme')));
  await captureScreenshot('more-theme');
  await phone.pressButton(t('common.close'));
  await phone.pressButton(t('privacy.title'));
  await captureScreenshot('privacy');
  await phone.pressButton(t('privacy.licenses'));
  await captureScreenshot('licenses');

  await phone.openApp('/more');
  await phone.pressButton(/new@example.com/);
  await captureScreenshot('account');
  await phone.pressButton(t('account.delete'));
  await captureScreenshot('account-deletion');
});
