import { useEffectEvent, useLayoutEffect } from 'react';
import { View } from 'react-native';

const DISMISSAL_MS = 200;

let presented = false;

/** A modal as iOS presents it: one at a time, and gone only a moment after it was told to go. */
export default function ModalHost({ visible, onDismiss, children }) {
  const dismissed = useEffectEvent(onDismiss);
  useLayoutEffect(() => {
    if (!visible) {
      const timer = setTimeout(dismissed, DISMISSAL_MS);
      return () => clearTimeout(timer);
    }
  }, [visible]);
  useLayoutEffect(() => {
    if (presented) {
      throw new Error('iOS shows no modal while another is on the screen');
    }
    presented = true;
    return () => {
      presented = false;
    };
  }, []);
  return <View testID="modal">{children}</View>;
}
