import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Foodlist, FoodlistItem } from '../../api/foodlists';
import { EmptyState } from '../../components/EmptyState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { VirtualList } from '../../components/VirtualList';
import { useServices } from '../../context/ServicesContext';
import { useIsOffline } from '../../offline/useIsOffline';
import { MAX_BAR_FONT_SCALE, spacing } from '../../theme';
import { DraggableSheet } from './DraggableSheet';
import { FoodlistActions } from './FoodlistActions';
import { FoodlistRow } from './FoodlistRow';
import { MAP_PIN_SIZE, renderMapPin } from './NumberedPin';
import type { SheetPosition } from './sheetPositions';
import { useCastVote } from './useCastVote';
import { useSheetLayout } from './useSheetLayout';

/** Enough to measure all of a list's 50 rows, so that scrolling to one needs no estimate. */
const DRAW_DISTANCE = 15_000;

/** `scrollToIndex` stops before the footer, which would leave the last rows in the sheet's off-screen part. */
function scrollToRow(rows: FlashListRef<FoodlistItem>, index: number): void {
  const offset = rows.getFirstItemOffset() + (rows.getLayout(index)?.y ?? 0);
  rows.scrollToOffset({ offset, animated: true });
}

interface FoodlistContentProps {
  list: Foodlist;
  /** When `list` was fetched. */
  updatedAt: number;
}

/** The map and the sheet of rows, which share one selected restaurant. */
export function FoodlistContent({ list, updatedAt }: FoodlistContentProps) {
  const { t } = useTranslation('foodlists');
  const { Map } = useServices();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  const castVote = useCastVote(list.id);
  const { top, sheetHeight, offsets } = useSheetLayout();
  const listRef = useRef<FlashListRef<FoodlistItem>>(null);
  const [position, setPosition] = useState<SheetPosition>(
    list.items.length > 0 ? 'half' : 'expanded',
  );
  const [selection, setSelection] = useState<{
    id: string;
    scrollIndex: number | null;
  }>();
  const selectedId = selection?.id ?? null;

  // The half position shows both the pin and its row.
  function selectPin(id: string) {
    setPosition('half');
    setSelection({
      id,
      scrollIndex: list.items.findIndex(item => item.restaurant.id === id),
    });
  }

  const selectRow = useCallback(
    (id: string, index: number) => {
      setPosition('half');
      // A pressed row keeps its position unless the sheet moves.
      setSelection({ id, scrollIndex: position === 'half' ? null : index });
    },
    [position],
  );

  useEffect(() => {
    if (listRef.current && selection && selection.scrollIndex !== null) {
      scrollToRow(listRef.current, selection.scrollIndex);
    }
  }, [selection]);

  const pins = list.items.map(
    ({ restaurant: { id, name, lat, lng } }, index) => ({
      id,
      lat,
      lng,
      accessibilityLabel: t('pin', { number: index + 1, name }),
    }),
  );
  const coveredHeight = sheetHeight - Math.max(offsets[position], offsets.half);
  const actions = <FoodlistActions list={list} />;

  return (
    <>
      <Map
        pins={pins}
        renderPin={renderMapPin}
        pinSize={MAP_PIN_SIZE}
        selectedPinId={selectedId}
        onPinPress={selectPin}
        isInteractive
        padding={{
          top,
          bottom: coveredHeight,
          left: spacing.sm,
          right: spacing.sm,
        }}
        style={StyleSheet.absoluteFill}
      />
      <DraggableSheet
        top={top}
        offsets={offsets}
        position={position}
        onPositionChange={setPosition}
        header={
          <>
            <Text
              role="heading"
              variant="section"
              numberOfLines={position === 'expanded' ? undefined : 2}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.title}
            >
              {list.title}
            </Text>
            {!isLargeText && actions}
          </>
        }
      >
        <VirtualList
          ref={listRef}
          data={list.items}
          drawDistance={DRAW_DISTANCE}
          keyExtractor={item => item.restaurant.id}
          renderItem={({ item, index }) => (
            <FoodlistRow
              listId={list.id}
              city={list.city}
              threadPost={list.threadPost}
              item={item}
              index={index}
              isSelected={item.restaurant.id === selectedId}
              onSelect={selectRow}
              onVote={castVote}
            />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <>
              {/* At large sizes the actions scroll, or they would fill the sheet. */}
              {isLargeText && actions}
              {isOffline && (
                <OfflineBanner updatedAt={updatedAt} style={styles.banner} />
              )}
            </>
          }
          ListEmptyComponent={
            <EmptyState
              illustration="pin"
              title={t('emptyList.title')}
              message={t('emptyList.message')}
              isCompact
            />
          }
          ListFooterComponent={
            <View
              style={[
                styles.footer,
                { marginBottom: offsets[position] + insets.bottom },
              ]}
            >
              {list.fromThread && <HelpText text={t('threadHelp')} />}
              {list.items.length > 0 && <HelpText text={t('votingHelp')} />}
            </View>
          }
        />
      </DraggableSheet>
    </>
  );
}

function HelpText({ text }: { text: string }) {
  return (
    <Text variant="caption" color="textSecondary">
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.screen, paddingBottom: 6 },
  banner: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
  footer: { gap: spacing.sm, padding: spacing.screen },
});
