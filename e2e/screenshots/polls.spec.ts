import { test } from '../support/fixtures';

test('market pulse', async ({ phone, server, captureScreenshot }) => {
  const { t } = phone;
  await phone.openApp('/polls');
  await phone.getText(t('polls.signInToVote')).waitFor();
  await captureScreenshot('polls-guest');
  await phone.signIn('user@example.com');
  await phone.pressButton(t('polls.title'));
  await phone.selectOption(/Higher|Yükselir/);
  await phone.getControl('button', t('polls.vote')).first().click();
  await phone.selectOption(/^(Yes|Evet)/);
  await captureScreenshot('polls');
  await server.loadFixture('empty');
  await phone.openApp('/polls');
  await phone.getText(t('polls.emptyTitle')).waitFor();
  await captureScreenshot('polls-empty-session-expired');
});
