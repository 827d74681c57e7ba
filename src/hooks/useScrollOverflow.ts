import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

interface ScrollOverflow {
  hasOverflow: boolean;
  scrollViewProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;
}

/** Whether a scroll view's content, less its `bottomPadding`, is taller than the view. */
export function useScrollOverflow(bottomPadding: number): ScrollOverflow {
  const [hasOverflow, setHasOverflow] = useState(false);
  // Not state: the view's height changes on every frame of the keyboard's animation.
  const heightsRef = useRef({ view: Infinity, content: 0 });

  function updateHeight(name: 'view' | 'content', height: number): void {
    const heights = heightsRef.current;
    heights[name] = height;
    setHasOverflow(heights.content - bottomPadding > heights.view);
  }

  return {
    hasOverflow,
    scrollViewProps: {
      onLayout: (event) => updateHeight('view', event.nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => updateHeight('content', height),
    },
  };
}
