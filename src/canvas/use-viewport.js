import { useState } from 'react';

/** Returns `{ viewport, onLayout }`. `viewport` is null until the view has a size. */
export function useViewport() {
  const [viewport, setViewport] = useState(null);

  function onLayout({ nativeEvent: { layout } }) {
    // A screen that is detached from the stack reports an empty layout.
    if (layout.width > 0) {
      setViewport({ width: layout.width, height: layout.height });
    }
  }

  return { viewport, onLayout };
}
