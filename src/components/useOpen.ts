import { useState } from 'react';

/** Whether a dialog or a sheet is open. Spread `props` on it. */
export function useOpen() {
  const [visible, setVisible] = useState(false);
  return {
    open: () => setVisible(true),
    props: { visible, onClose: () => setVisible(false) },
  };
}
