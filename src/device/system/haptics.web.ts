import type * as Phone from './haptics';

// Safari and Firefox have no `vibrate`.

export const playSuccessHaptic: typeof Phone.playSuccessHaptic = () => {
  navigator.vibrate?.([20, 60, 30]);
};

export const playLightHaptic: typeof Phone.playLightHaptic = () => {
  navigator.vibrate?.(8);
};
