import type { Page } from '@playwright/test';

import { DevServer } from './DevServer';

/** Uses selectors that hold in both languages. */
export async function signInToPanel(page: Page, server: DevServer) {
  await page.goto(`${server.url}/admin`);
  await page.locator('[name=email]').fill('moderator@example.com');
  await page.keyboard.press('Enter');
  await page.locator('[name=code]').waitFor();
  await page.locator('[name=code]').fill(await server.getLatestEmailCode());
  await page.keyboard.press('Enter');
  await page.getByRole('navigation').waitFor();
}

/** Gives user@example.com a pending shop with the best USD price. */
export async function createPendingShop(server: DevServer, name: string) {
  const token = await server.createSessionToken('user@example.com');
  const [existingShop] = await server.sendRequest('GET', '/v1/shops');
  await server.sendRequest(
    'POST',
    '/v1/owner/shop',
    { ...existingShop, name, phone: '0532 123 45 67', whatsapp: null },
    token,
  );
  await server.sendRequest(
    'PUT',
    '/v1/owner/shop/quotes',
    [{ instrumentCode: 'USD', buy: 33.9, sell: 34 }],
    token,
  );
}
