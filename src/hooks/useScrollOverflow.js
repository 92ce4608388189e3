import { useRef, useState } from 'react';

/** Less than this below the edge is only the content's own padding. */
const MIN_OVERFLOW_PX = 6;

/** Returns `[hasOverflow, scrollProps]`: whether content lies below the edge of the list given `scrollProps`. */
export function useScrollOverflow() {
  const metricsRef = useRef({ contentHeightPx: 0, viewportHeightPx: Infinity, offsetPx: 0 });
  const [hasOverflow, setHasOverflow] = useState(false);

  function updateMetrics(changes) {
    const { contentHeightPx, viewportHeightPx, offsetPx } = Object.assign(metricsRef.current, changes);
    setHasOverflow(contentHeightPx - viewportHeightPx - offsetPx > MIN_OVERFLOW_PX);
  }

  const scrollProps = {
    onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeightPx: nativeEvent.layout.height }),
    onContentSizeChange: (widthPx, heightPx) => updateMetrics({ contentHeightPx: heightPx }),
    // iOS reports a negative offset while the list bounces at its top.
    onScroll: ({ nativeEvent }) => updateMetrics({ offsetPx: Math.max(nativeEvent.contentOffset.y, 0) }),
    scrollEventThrottle: 16,
  };
  return [hasOverflow, scrollProps];
}
