import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { spacing } from '../theme';

const MARGIN = spacing.md;

const ScrollIntoViewContext = createContext<((view: View) => void) | null>(
  null,
);

interface FormScrollViewProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A scroll view whose descendants can use `useScrollIntoView`. */
export function FormScrollView({
  contentStyle,
  children,
}: FormScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const offset = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);

  // Its identity changes with the viewport, so a view is revealed again when the keyboard opens.
  const scrollIntoView = useCallback(
    (view: View) => {
      if (!contentRef.current) {
        return;
      }
      view.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const maxOffset = top - MARGIN;
        const minOffset = top + height + MARGIN - viewportHeight;
        const y = Math.max(Math.min(offset.current, maxOffset), minOffset, 0);
        if (y !== offset.current) {
          scrollRef.current?.scrollTo({ y });
        }
      });
    },
    [viewportHeight],
  );

  return (
    <ScrollIntoViewContext value={viewportHeight > 0 ? scrollIntoView : null}>
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={styles.container}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={event => {
          offset.current = event.nativeEvent.contentOffset.y;
        }}
        onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
      >
        <View ref={contentRef} collapsable={false} style={contentStyle}>
          {children}
        </View>
      </ScrollView>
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

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
