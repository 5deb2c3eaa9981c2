import { act, screen } from '@testing-library/react-native';

import { createTimestamp } from '../../../dev/inMemory/fixtures';
import { pressButton, selectOption } from '../../testing/interactions';
import { renderApp } from '../../testing/renderApp';

function createPoll(overrides, percentages = [null, null]) {
  const options = [
    { id: 'yes', labelTr: 'Evet', labelEn: 'Yes', percent: percentages[0] },
    { id: 'no', labelTr: 'Hayır', labelEn: 'No', percent: percentages[1] },
  ];
  return {
    id: 'poll-1',
    date: '2025-01-10',
    category: 'gold',
    questionTr: 'Soru',
    questionEn: 'Question',
    closesAt: createTimestamp(-60),
    votedOptionId: null,
    voteCount: null,
    options,
    ...overrides,
  };
}

function openPolls(...polls) {
  return renderApp({ path: 'polls', fixtures: { polls } });
}

it('lets a guest sign in, return and vote', async () => {
  const { http } = await openPolls(createPoll());
  await selectOption('No');
  await pressButton('Sign in to vote');
  await pressButton('Continue with Google');

  await pressButton('Vote');

  expect(http.findRequests('POST /v1/polls/poll-1/vote')[0].body).toEqual({ optionId: 'no' });
});

it.each([
  [{ votedOptionId: 'yes' }, 'You voted · 1,204 votes'],
  [{ closesAt: createTimestamp(1) }, 'Closed · 1,204 votes'],
])('shows the results and a disabled button for %j', async (overrides, buttonName) => {
  await openPolls(createPoll({ voteCount: 1204, ...overrides }, [58, 42]));

  expect(screen.getByRole('radio', { name: /Yes/ })).toHaveTextContent(/58%/);
  expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
});

it('disables voting while offline', async () => {
  const { socket } = await openPolls(createPoll());

  act(() => socket.listeners.onDisconnect());

  expect(screen.getByRole('button', { name: 'Connect to vote' })).toBeDisabled();
});

it('says when a category has no poll', async () => {
  await openPolls(createPoll());

  await selectOption('Events');

  expect(screen.getByText('There is no poll in this category today.')).toBeOnTheScreen();
});
