export { openSystemSettings } from './otherApps';
