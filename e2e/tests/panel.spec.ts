import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { createPendingShop, signInToPanel } from '../support/panel';

test.beforeEach(({ page, server }) => signInToPanel(page, server));

test('an approved shop joins an open ranking, with its name as text', async ({
  page,
  otherPhone,
  server,
}) => {
  const name = '<script>alert(1)</script>';
  await createPendingShop(server, name);
  await otherPhone.openApp('/instruments/USD');
  const bestRow = otherPhone.getControl('link', /Best price/);
  await expect(bestRow).toContainText('Galata Döviz');

  await page.reload();
  await page.getByRole('link', { name }).click();
  await page.getByRole('button', { name: 'Approve' }).click();

  await expect(bestRow).toContainText(name);
});

test('a new poll appears in the app', async ({ page, otherPhone }) => {
  await page.getByRole('link', { name: 'Polls' }).click();
  await page.getByRole('link', { name: 'Duplicate' }).first().click();
  await page.getByLabel('Question (English)').fill('Will the euro pass 40?');

  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('status').waitFor();
  await otherPhone.openApp('/polls');

  await expect(otherPhone.getControl('heading', 'Will the euro pass 40?')).toBeVisible();
});

test('imported history appears in the chart', async ({ page, otherPhone }) => {
  await page.getByRole('link', { name: 'History' }).click();
  await page.getByLabel('Instrument').selectOption('CHF');
  await page.getByLabel('CSV file').setInputFiles({
    name: 'chf.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Tarih;Şimdi\n18.03.2020;6,4752'),
  });
  await page.getByRole('button', { name: 'Preview' }).click();

  await page.getByRole('button', { name: 'Import' }).click();
  await page.getByRole('status').waitFor();
  await otherPhone.openApp('/instruments/CHF');

  await expect(otherPhone.getText('Low 6.4752')).toBeVisible();
});
