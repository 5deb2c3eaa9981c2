import { test } from '../support/fixtures';

test('markets, instrument detail and finder', async ({
  phone,
  page,
  server,
  captureScreenshot,
}) => {
  const { t } = phone;
  await server.loadFixture('demo');
  await phone.allowLocation();
  await phone.openApp();
  await phone.getText(t('connection.live')).waitFor();
  await captureScreenshot('markets');
  await phone.selectOption(t('market.kind.gold'));
  await captureScreenshot('markets-gold');
  await phone.selectOption(t('market.favorites'));
  await captureScreenshot('markets-no-favorites');
  await phone.pressButton(t('market.search'));
  await phone.getControl('searchbox').fill('bitcoin');
  await captureScreenshot('markets-no-match');
  await phone.getControl('searchbox').fill('usd');

  await phone.pressButton(/^(US Dollar|ABD Doları)/);
  await phone.showCrosshair();
  await captureScreenshot('instrument-detail');
  await page.mouse.up();
  await page.mouse.wheel(0, 20_000);
  await captureScreenshot('instrument-detail-stale-rows');
  await phone.pressButton(t('common.back'));

  await phone.openTab(t('tabs.Finder'));
  await phone.selectOption(/^1.000$/);
  await captureScreenshot('finder');
  await phone.pressButton(/^(US Dollar|ABD Doları)/);
  await captureScreenshot('instrument-picker');
  await phone.selectOption(/Quintuple|Beşli/);
  await phone.fillField(t('finder.amountLabel.piece'), '1000');
  await captureScreenshot('finder-large-total');
  await phone.fillField(t('finder.amountLabel.piece'), '1,5');
  await captureScreenshot('finder-invalid-amount');
});

test('offline and denied states', async ({ phone, page, captureScreenshot }) => {
  const { t } = phone;
  await phone.denyLocation();
  await phone.openApp('/finder');
  await phone.getControl('region').waitFor();
  await captureScreenshot('finder-location-denied');
  await phone.chooseInstrument(/Pound|Sterlin/);
  await captureScreenshot('finder-no-fresh-quote');
  await phone.chooseInstrument(/US Dollar|ABD/);

  await phone.waitUntilPersisted('quotes', 'USD');
  await phone.blockServer();
  await page.reload();
  await phone.getText(t('connection.offline')).waitFor();
  await captureScreenshot('finder-offline');
  await phone.openTab(t('tabs.Markets'));
  await captureScreenshot('markets-offline');
  await phone.pressButton(/^Euro/);
  await captureScreenshot('instrument-detail-error');
});

test('markets without data', async ({ phone, page, server, captureScreenshot }) => {
  await server.loadFixture('empty');
  await phone.openApp();
  await phone.getText(phone.t('market.noRatesTitle')).waitFor();
  await captureScreenshot('markets-empty');
  await page.route('**/v1/rates', () => {});
  await page.reload();
  await phone.getControl('progressbar').waitFor();
  await captureScreenshot('markets-loading');
});

test('delayed feed and failed render', async ({ phone, page, server, captureScreenshot }) => {
  const rates = await server.sendRequest('GET', '/v1/rates');
  const updatedAt = new Date(Date.now() - 6 * 60_000).toISOString();
  await page.route('**/v1/rates', (route) =>
    route.fulfill({ json: rates.map((rate) => ({ ...rate, updatedAt })) }),
  );
  await phone.openApp();
  await phone.getText(phone.t('connection.feedDelayed')).waitFor();
  await captureScreenshot('markets-feed-delayed');

  await page.route('**/v1/polls', (route) => route.fulfill({ json: {} }));
  await phone.openTab(phone.t('tabs.More'));
  await phone.getText(phone.t('common.crashTitle')).waitFor();
  await captureScreenshot('recovery');
});
