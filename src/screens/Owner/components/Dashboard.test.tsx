import { fireEvent, screen } from '@testing-library/react-native';

import { createOwnerShop, createQuote, createTimestamp } from '../../../../dev/inMemory/fixtures';
import { createErrorResponse } from '../../../../dev/inMemory/InMemoryApi';
import { fillField, listTexts, pressButton, selectOption } from '../../../testing/interactions';
import { advanceTime, renderApp, seedSignedInUser } from '../../../testing/renderApp';

const QUOTES_ROUTE = 'PUT /v1/owner/shop/quotes';
const usdRule = { instrumentCode: 'USD', buyMarginPct: 1, sellMarginPct: 1, enabled: false };

async function openDashboard(shopOverrides) {
  await seedSignedInUser();
  return renderApp({ path: 'owner', fixtures: { ownerShop: createOwnerShop(shopOverrides) } });
}

it('shows the shop’s rank', async () => {
  await openDashboard();

  expect(screen.getByRole('button', { name: /USD/ })).toHaveTextContent(
    /Manual · just now No\. 2 in sell/,
  );
});

it('saves several edits in one request', async () => {
  const { http } = await openDashboard();
  await fillField('USD Sell', '34,109');
  await fillField('EUR Buy', '36.8');
  await fillField('EUR Sell', '37');

  await pressButton('Save 2 changes');

  expect(http.findRequests(QUOTES_ROUTE).map(({ body }) => body)).toEqual([
    [
      { instrumentCode: 'USD', buy: 33.95, sell: 34.109 },
      { instrumentCode: 'EUR', buy: 36.8, sell: 37 },
    ],
  ]);
});

it('shows a refusal on its row and keeps what was typed', async () => {
  const { http } = await openDashboard();
  http.handleRoute(QUOTES_ROUTE, () =>
    createErrorResponse(422, {
      code: 'invalid_quotes',
      message: 'Not saved.',
      fields: { USD: 'Out of range.' },
    }),
  );
  await fillField('USD Sell', '50');

  await pressButton('Save 1 change');

  expect(screen.getByText('Out of range.')).toBeOnTheScreen();
  expect(screen.getByLabelText('USD Sell')).toHaveDisplayValue('50');
});

it('applies a live update to every field except the focused one', async () => {
  const { http } = await openDashboard();
  fireEvent(screen.getByLabelText('USD Sell'), 'focus');
  http.fixtures.ownerShop = createOwnerShop({ quotes: [createQuote({ buy: 35, sell: 36 })] });

  await advanceTime(5000);

  expect(screen.getByLabelText('USD Buy')).toHaveDisplayValue('35.0000');
  expect(screen.getByLabelText('USD Sell')).toHaveDisplayValue('34.1000');
});

it('confirms ageing manual quotes unchanged with one tap', async () => {
  const { http } = await openDashboard({
    quotes: [createQuote({ updatedAt: createTimestamp(24) })],
  });
  expect(screen.getByText('1 price will be outdated in 6 min.')).toBeOnTheScreen();

  await pressButton('Confirm');

  expect(http.findRequests(QUOTES_ROUTE)[0].body).toMatchObject([
    { instrumentCode: 'USD', buy: 33.95, sell: 34.1 },
  ]);
});

it('offers to resume autopilot on a manually edited row', async () => {
  const { http } = await openDashboard({ autopilot: true, rules: [usdRule] });

  await pressButton('Resume autopilot');

  expect(http.findRequests('PUT /v1/owner/shop/autopilot')[0].body.rules).toEqual([
    { ...usdRule, enabled: true },
  ]);
});

it('stops quoting an instrument', async () => {
  const { http } = await openDashboard();
  await pressButton(/USD/);

  await pressButton('Stop quoting');

  expect(http.findRequests('DELETE /v1/owner/shop/quotes/USD')).toHaveLength(1);
});

it('applies a stepped negative margin to every rule', async () => {
  await openDashboard();
  await pressButton('Margins');
  await fillField('All: Buy margin %', '0');
  await pressButton('Decrease All: Buy margin %');

  await pressButton('Apply to all');

  expect(screen.getByLabelText('USD: Buy margin %')).toHaveDisplayValue('-0.05');
});

it('does not offer to confirm the old price of a row that is being edited', async () => {
  await openDashboard({ quotes: [createQuote({ updatedAt: createTimestamp(24) })] });

  await fillField('USD Sell', '34.3');

  expect(screen.queryByRole('button', { name: 'Confirm' })).not.toBeOnTheScreen();
});

it('saves edited hours without reverting a change made elsewhere', async () => {
  const { http } = await openDashboard();
  await selectOption('Hours');
  await fillField('Monday, opens', '8');
  http.fixtures.ownerShop = createOwnerShop({ phone: '+902120000009' });
  await advanceTime(5000);

  await pressButton('Save');

  const { hours, phone } = http.findRequests('PUT /v1/owner/shop')[0].body;
  expect([hours[0].open, phone]).toEqual(['08:00', '+902120000009']);
});

it('stays on a tab that has an invalid field', async () => {
  await openDashboard();
  await selectOption('Hours');
  await fillField('Monday, opens', '99');

  await selectOption('Contact');

  expect(screen.getByText('Enter as 09:30')).toBeOnTheScreen();
});

it('asks before discarding typed prices', async () => {
  await openDashboard();
  await fillField('USD Sell', '34.2');

  await pressButton('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

it('shows the moderator’s reason for a suspension', async () => {
  await openDashboard({ status: 'suspended', statusReason: 'The licence has expired.' });

  expect(screen.getByText(/Your shop is suspended\. The licence has expired\./)).toBeOnTheScreen();
});

it('opens a jeweler’s table on gold and notes the currency licence', async () => {
  await openDashboard({ type: 'jeweler' });

  expect(listTexts(/^(Gold|Currency)$/)).toEqual(['Gold', 'Currency']);
  expect(screen.getByText(/Only licensed exchange offices/)).toBeOnTheScreen();
});

it('retries a failed photo upload', async () => {
  const { http } = await openDashboard();
  await selectOption('Showcase');
  http.isReachable = false;
  await pressButton('Add photos');
  http.isReachable = true;

  await pressButton('Try again');

  expect(http.findRequests('POST /v1/owner/shop/photos')).toHaveLength(1);
});
