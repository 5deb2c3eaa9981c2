import { test } from '../support/fixtures';

test('budget and basket', async ({ phone, captureScreenshot }) => {
  const { t } = phone;
  await phone.openApp('/finder');
  await phone.chooseInstrument(/^(Quarter Gold|Çeyrek Altın)/);
  await phone.pressButton(t('budget.enterBudget'));
  await captureScreenshot('finder-budget');
  await phone.fillField(t('budget.label'), '4000');
  await captureScreenshot('finder-budget-too-small');
  await phone.pressButton(t('budget.enterAmount'));

  await phone.fillWeddingBasket();
  await captureScreenshot('finder-basket');
  await phone.getText(t('basket.thanOneShop')).scrollIntoViewIfNeeded();
  await captureScreenshot('finder-basket-split');
  await phone.pressButton(t('basket.addItem'));
  await phone.selectOption(/^Ata/);
  await captureScreenshot('finder-basket-unquoted');
});
