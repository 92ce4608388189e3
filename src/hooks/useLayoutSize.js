import { useState } from 'react';

/** Returns `[size, onLayout]`. `size` is `{ widthPx, heightPx }`, or null until the view is laid out. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    // A view on a covered screen can report no size.
    if (layout.width > 0) setSize({ widthPx: layout.width, heightPx: layout.height });
  }

  return [size, handleLayout];
}
