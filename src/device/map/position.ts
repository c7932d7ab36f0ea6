import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { PERMISSIONS, request } from 'react-native-permissions';

import { requestPosition, type PositionResult } from './positionRequest';

/** One approximate fix, which is enough to measure journeys from. */
export async function currentPosition(): Promise<PositionResult> {
  const status = await request(
    Platform.OS === 'ios'
      ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
      : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  );
  if (status !== 'granted') {
    return { status: status === 'unavailable' ? 'unavailable' : 'denied' };
  }
  // Left to itself, the library asks for the precise location too.
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });
  return requestPosition(Geolocation);
}
