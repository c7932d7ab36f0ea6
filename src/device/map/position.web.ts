import type * as Phone from './position';
import { requestPosition } from './positionRequest';

export const currentPosition: typeof Phone.currentPosition = () =>
  requestPosition(navigator.geolocation);
