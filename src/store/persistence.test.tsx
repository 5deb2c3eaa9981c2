import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { persistStore } from 'redux-persist';

import { createTestServices } from '../testing/createTestServices';
import { renderApp, seedPersistedState } from '../testing/renderApp';
import { createStore } from './createStore';
import storedStateV1 from './storedState.v1.json';

async function restoreState() {
  const store = createStore(createTestServices());
  await new Promise((resolve) => persistStore(store, null, resolve));
  return store.getState();
}

// Never edit the JSON file: a change of format needs a migration that keeps this test passing.
it('restores every field stored by format version 1', async () => {
  for (const [sliceName, state] of Object.entries(storedStateV1))
    await seedPersistedState(sliceName, state);

  expect(await restoreState()).toMatchObject(storedStateV1);
});

it('resets only the field that is damaged', async () => {
  await seedPersistedState('preferences', { language: 42, favoriteCodes: ['EUR'] });

  expect((await restoreState()).preferences).toMatchObject({
    language: 'en',
    favoriteCodes: ['EUR'],
  });
});

it.each(['{"truncated', 'null', '{"byCode":"[1]","items":"[]","confirmed":"7"}'])(
  'starts and loads rates when every entry holds %s',
  async (damagedValue) => {
    jest.spyOn(console, 'log').mockImplementation(() => {});
    for (const sliceName of Object.keys(storedStateV1))
      await AsyncStorage.setItem(`state.${sliceName}`, damagedValue);

    await renderApp();

    expect(screen.getByRole('button', { name: /^US Dollar · Sell 34.1200/ })).toBeOnTheScreen();
  },
);
