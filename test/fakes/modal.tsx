import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { isIos, phonePart } from './state';

export const modals = phonePart('modals', () => ({
  /** While it is set, iOS refuses to present a modal, as when a picker is still closing. */
  refusing: false,
}));

/** React Native's Modal. Only iOS reports a dismissal. A refused one shows nothing and reports nothing. */
export default function Modal({ visible = true, onShow, onDismiss, ...props }) {
  const [refused] = useState(isIos && modals.refusing);
  const shown = visible && !refused;
  const wasShown = useRef(false);
  useEffect(() => {
    if (shown && !wasShown.current) {
      onShow?.();
    } else if (isIos && wasShown.current && !shown) {
      onDismiss?.();
    }
    wasShown.current = shown;
  });
  return shown ? <View {...props} /> : null;
}
