import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { isIos } from './state';

/** React Native's Modal. Only iOS reports that one has been dismissed. */
export default function Modal({ visible = true, onDismiss, ...props }) {
  const wasVisible = useRef(visible);
  useEffect(() => {
    if (isIos && wasVisible.current && !visible) {
      onDismiss?.();
    }
    wasVisible.current = visible;
  });
  return visible ? <View {...props} /> : null;
}
