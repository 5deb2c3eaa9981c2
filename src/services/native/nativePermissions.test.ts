import { Platform } from 'react-native';
import { checkMultiple, requestMultiple } from 'react-native-permissions';

import { nativePermissions } from './nativePermissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

it.each([
  [{ fine: 'denied', coarse: 'granted' }, 'granted'],
  [{ fine: 'denied', coarse: 'denied' }, 'undetermined'],
  [{ whenInUse: 'blocked' }, 'denied'],
])('maps the location statuses %j to %s', async (statuses, expectedStatus) => {
  checkMultiple.mockResolvedValueOnce(statuses);

  expect(await nativePermissions.checkPermission('location')).toBe(expectedStatus);
});

it('requests the location permissions of the platform together', async () => {
  await nativePermissions.requestPermission('location');

  expect(requestMultiple).toHaveBeenCalledWith(
    Platform.select({
      ios: ['ios.permission.LOCATION_WHEN_IN_USE'],
      android: [
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.ACCESS_COARSE_LOCATION',
      ],
    }),
  );
});
