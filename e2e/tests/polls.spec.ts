import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test(
  'a user who has voted sees the results and a disabled button',
  { tag: '@acceptance-11' },
  async ({ phone, otherPhone }) => {
    await phone.signIn('user@example.com');
    await phone.pressButton('Market Pulse');
    await phone.selectOption('Gold');
    await phone.selectOption('Yes');
    await phone.pressButton('Vote');
    await phone.getText('You voted').waitFor();

    await otherPhone.signIn('user@example.com');
    await otherPhone.pressButton('Market Pulse');

    await expect(otherPhone.getControl('button', 'You voted · 1 vote')).toBeDisabled();
    await expect(otherPhone.getControl('radio', /^Yes/)).toContainText('100%');
  },
);
