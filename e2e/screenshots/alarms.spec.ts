import { test } from '../support/fixtures';

test('alarms', async ({ phone, page, server, captureScreenshot }) => {
  const { t } = phone;
  await phone.openApp('/alarms');
  await phone.getText(t('alarms.emptyTitle')).waitFor();
  await captureScreenshot('alarms-empty');
  await phone.pressButton(t('alarms.new'));
  await phone.fillField(t('alarms.target'), '34');
  await captureScreenshot('alarm-form');
  await phone.pressButton(t('common.save'));
  await phone.createAlarm(/^Gram/, '3000');
  await server.setRate('USD', 34.05, 34.12);
  await phone.getText(t('alarms.saved')).waitFor({ state: 'hidden' });
  await captureScreenshot('alarms');

  await page.evaluate(() => localStorage.setItem('dev.notificationPermission', 'denied'));
  await phone.blockServer();
  await page.reload();
  await phone.createAlarm('Euro', '38');
  await phone.pressButton(/Gram/);
  await phone.pressButton(t('alarms.delete'));
  await captureScreenshot('alarms-offline-denied');
  await phone.pressButton(t('common.all'));
  await phone.getText(t('alarms.deleted')).waitFor({ state: 'hidden' });
  await captureScreenshot('notification-settings');
});
