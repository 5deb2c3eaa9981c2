import { test } from '../support/fixtures';
import { createPendingShop, signInToPanel } from '../support/panel';

for (const device of ['phone', 'laptop']) {
  test(`moderator panel on a ${device}`, async ({ page, server, captureScreenshot }) => {
    async function capturePage(name: string, path?: string) {
      if (path) await page.goto(server.url + path);
      await captureScreenshot(`web-${device}-${name}`);
    }

    async function uploadHistory(content: string) {
      await page
        .locator('[name=file]')
        .setInputFiles({ name: 'usd.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
      await page.locator('main button').click();
    }

    if (device === 'laptop') await page.setViewportSize({ width: 1200, height: 800 });
    await createPendingShop(server, 'Nilüfer Döviz');
    await capturePage('delete-account', '/delete-account');
    await capturePage('sign-in', '/admin');
    await signInToPanel(page, server);
    await capturePage('shops');
    await page.getByText('Nilüfer Döviz').click();
    await capturePage('shop');
    await capturePage('polls', '/admin/polls');
    await capturePage('poll-form', '/admin/polls/form');

    await page.goto(`${server.url}/admin/market`);
    await page.locator('[name=buy]').fill('44,05');
    await page.locator('[name=sell]').fill('44,12');
    await page.keyboard.press('Enter');
    await capturePage('market-confirmation');

    await page.goto(`${server.url}/admin/history`);
    await uploadHistory('date,mid\n2024-03-18,1.057');
    await capturePage('history-error');
    await uploadHistory('Tarih;Şimdi\n18.03.2020;6,4752\n19.03.2020;6,5439');
    await capturePage('history-preview');
  });
}

test('suspended shop and closed poll', async ({ page, phone, server, captureScreenshot }) => {
  await signInToPanel(page, server);
  await page.getByText('Lale Döviz').click();
  await page.locator('[name=reason]').fill('İzin belgenizin süresi dolmuş.');
  await page.keyboard.press('Enter');
  await page.getByRole('status').waitFor();
  await page.goto(`${server.url}/admin/polls`);
  await page
    .locator('article', { hasText: /dollar|Dolar/ })
    .getByRole('button')
    .click();

  await phone.signIn('owner@example.com');
  await phone.pressButton(phone.t('polls.title'));
  await captureScreenshot('polls-closed');
  await phone.pressButton(phone.t('common.back'));
  await phone.pressButton(phone.t('owner.entry'));
  await captureScreenshot('owner-suspended');
});
