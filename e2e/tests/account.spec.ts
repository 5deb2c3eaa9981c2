import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('a 16-year-old is blocked', { tag: '@acceptance-1' }, async ({ phone }) => {
  await phone.openFreshInstall();

  await phone.fillField('Date of birth', `0101${new Date().getFullYear() - 16}`);
  await phone.pressButton('Continue');
  await phone.pressButton('Yes, it’s right');

  await expect(phone.getText('Rayiç is only for adults')).toBeVisible();
  await expect(phone.getControl('tab')).toHaveCount(0);
});

test('a new user signs up and lands in Markets', async ({ phone }) => {
  await phone.openFreshInstall();
  await phone.fillField('Date of birth', '17051990');
  await phone.pressButton('Continue');
  await phone.pressButton('Sign in with email');
  await phone.enterEmailCode('New@Example.com');

  await phone.getControl('checkbox', /I have read/).click();
  await phone.getControl('checkbox', /I consent/).click();
  await phone.pressButton('Create account');

  await expect(phone.getControl('button', /^US Dollar/)).toBeVisible();
});

test('a session survives a restart', async ({ phone, page }) => {
  await phone.signIn('user@example.com');
  await phone.waitUntilPersisted('session', 'user@example.com');

  await page.goto('/more');

  await expect(phone.getControl('button', 'Account, user@example.com')).toBeVisible();
});

test('deleting the account ends its sessions', async ({ phone, server }) => {
  const otherToken = await server.createSessionToken('user@example.com');
  await phone.signIn('user@example.com');
  await phone.pressButton(/^Account/);

  await phone.pressButton('Delete account');
  await phone.pressButton('Delete my account permanently');

  await expect(phone.getControl('button', 'Account, Guest')).toBeVisible();
  await expect(server.sendRequest('GET', '/v1/me', undefined, otherToken)).rejects.toThrow('401');
});
