import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { spacing } from '../theme';

const MARGIN = spacing.md;

const ScrollIntoViewContext = createContext<((view: View) => void) | null>(
  null,
);

/** A scroll view whose descendants can use `useScrollIntoView`. */
export function FormScrollView(props: ScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null) as RefObject<View>;
  const offset = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);

  // Its identity changes with the viewport, so a view is revealed again when the keyboard opens.
  const scrollIntoView = useCallback(
    (view: View) =>
      view.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const maxOffset = top - MARGIN;
        const minOffset = top + height + MARGIN - viewportHeight;
        const y = Math.max(Math.min(offset.current, maxOffset), minOffset, 0);
        if (y !== offset.current) {
          scrollRef.current?.scrollTo({ y });
        }
      }),
    [viewportHeight],
  );

  return (
    <ScrollIntoViewContext value={viewportHeight > 0 ? scrollIntoView : null}>
      <ScrollView
        {...props}
        ref={scrollRef}
        innerViewRef={contentRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={event => {
          offset.current = event.nativeEvent.contentOffset.y;
        }}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
      />
    </ScrollIntoViewContext>
  );
}

/** Returns a ref. Its view is scrolled into the form's viewport for each new `message`. */
export function useScrollIntoView(message: string | undefined) {
  const ref = useRef<View>(null);
  const scrollIntoView = useContext(ScrollIntoViewContext);
  useEffect(() => {
    if (message && ref.current) {
      scrollIntoView?.(ref.current);
    }
  }, [message, scrollIntoView]);
  return ref;
}
