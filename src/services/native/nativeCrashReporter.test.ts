import * as Crashlytics from '@react-native-firebase/crashlytics';

import { nativeCrashReporter } from './nativeCrashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  deleteUnsentReports: jest.fn(),
  setCrashlyticsCollectionEnabled: jest.fn(),
  recordError: jest.fn(),
}));

it.each([
  [false, 1],
  [true, 0],
])(
  'when collection was %s, enabling it deletes the unsent reports %d times',
  async (isCrashlyticsCollectionEnabled, expectedCount) => {
    Crashlytics.getCrashlytics.mockReturnValue({ isCrashlyticsCollectionEnabled });

    await nativeCrashReporter.setEnabled(true);

    expect(Crashlytics.deleteUnsentReports).toHaveBeenCalledTimes(expectedCount);
  },
);

it('records nothing without the opt-in', async () => {
  Crashlytics.getCrashlytics.mockReturnValue({ isCrashlyticsCollectionEnabled: false });

  await nativeCrashReporter.recordError(new Error('Failure'));

  expect(Crashlytics.recordError).not.toHaveBeenCalled();
});
