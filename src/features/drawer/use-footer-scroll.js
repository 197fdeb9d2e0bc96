import { useRef } from 'react';
import { SPACING } from '../../common/theme.js';

/**
 * Keeps the top of a list's footer in view while the input of `inputRef`, which
 * is in that footer, has focus: the keyboard and each new row would hide it.
 */
export function useFooterScroll(inputRef) {
  const listRef = useRef(null);
  const heightsRef = useRef({ viewport: 0, content: 0, footer: 0 });

  function scrollToFooter() {
    const { viewport, content, footer } = heightsRef.current;
    const offset = content - Math.max(viewport, footer + SPACING.lg);
    listRef.current?.scrollToOffset({ offset: Math.max(0, offset) });
  }

  function updateHeight(key, height) {
    heightsRef.current[key] = height;
    if (inputRef.current?.isFocused()) {
      scrollToFooter();
    }
  }

  return {
    listRef,
    scrollToFooter,
    onContentSizeChange: (_, height) => updateHeight('content', height),
    onViewportLayout: event =>
      updateHeight('viewport', event.nativeEvent.layout.height),
    onFooterLayout: event =>
      updateHeight('footer', event.nativeEvent.layout.height),
  };
}
