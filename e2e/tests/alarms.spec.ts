import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test.beforeEach(async ({ phone }) => {
  await phone.signIn('user@example.com');
  await phone.openTab('Alarms');
  await phone.createAlarm('Gram Gold', '3,000');
  await expect(phone.getText('Not synced yet')).toBeHidden();
});

test(
  'a reached target sends one push and triggers the alarm',
  { tag: '@acceptance-7' },
  async ({ phone, server }) => {
    await server.setRate('GRAM_GOLD', 2990, 3001);
    await server.setRate('GRAM_GOLD', 2991, 3002);

    await expect(phone.getText(/^Reached$/)).toBeVisible();
    await expect
      .poll(() => server.sendRequest('GET', '/dev/pushes'))
      .toMatchObject([{ title: 'Gram Gold reached your target' }]);
  },
);

test(
  'an alarm from phone A is listed on phone B',
  { tag: '@acceptance-8' },
  async ({ otherPhone }) => {
    await otherPhone.signIn('user@example.com');

    await otherPhone.openTab('Alarms');

    await expect(otherPhone.getText('Sell rises to 3,000.00')).toBeVisible();
  },
);

test('an alarm created offline is sent when the connection returns', async ({
  phone,
  context,
  server,
}) => {
  const token = await server.createSessionToken('user@example.com');
  await context.setOffline(true);
  await phone.createAlarm('Euro', '38');
  await expect(phone.getText('Not synced yet')).toBeVisible();

  await context.setOffline(false);

  await expect
    .poll(() => server.sendRequest('GET', '/v1/alarms', undefined, token))
    .toHaveLength(2);
});
