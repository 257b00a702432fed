import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * Drops a layout event that arrives after its row was removed or moved. FlashList
 * 2.3.3 throws on one whose index is past the end of the list:
 * https://github.com/Shopify/flash-list/issues/2291
 */
function Cell({
  index,
  onLayout,
  ...viewProps
}: ViewProps & { index: number }) {
  const mountedIndex = useRef<number | null>(null);
  useLayoutEffect(() => {
    mountedIndex.current = index;
    return () => {
      mountedIndex.current = null;
    };
  }, [index]);
  return (
    <View
      {...viewProps}
      onLayout={event => {
        if (mountedIndex.current === index) {
          onLayout?.(event);
        }
      }}
    />
  );
}

/** A `FlashList` whose data can shrink at any time. */
export function VirtualList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
) {
  return <FlashList CellRendererComponent={Cell} {...props} />;
}
