import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MenuRow } from './menuRows';
import { SECTION_BAR_HEIGHT } from './SectionBar';

type MenuListRef = FlashListRef<MenuRow>;

/** A section becomes the current one when its heading is this close to the section bar, in points. */
const SECTION_SWITCH_MARGIN = 24;

/** The offset of a row from the top of the list's content. It is an estimate until the rows before it are measured. */
function getRowOffset(list: MenuListRef, index: number): number {
  return list.getFirstItemOffset() + (list.getLayout(index)?.y ?? 0);
}

/** The key of the last heading that starts at or before `offset`. */
function findSectionKey(list: MenuListRef, rows: MenuRow[], offset: number) {
  return rows
    .filter(
      (row, index) =>
        row.type === 'heading' && getRowOffset(list, index) <= offset,
    )
    .at(-1)?.key;
}

interface MenuNavigationOptions {
  rows: MenuRow[];
  /** The dish to show when the page opens. */
  openedMealId: string | undefined;
  /** The height of the top bar, which covers the list, with the status bar. */
  topBarHeight: number;
}

/** Keeps a menu's list, its section bar and its highlighted dish in step. The bar must end the list's header. */
export function useMenuNavigation({
  rows,
  openedMealId,
  topBarHeight,
}: MenuNavigationOptions) {
  const bottomInset = useSafeAreaInsets().bottom;
  const listRef = useRef<MenuListRef>(null);
  const isJumping = useRef(false);
  const [isLoaded, setIsLoaded] = useState(false);
  const [isBarPinned, setIsBarPinned] = useState(false);
  const [sectionKey, setSectionKey] = useState<string>();
  const [highlight, setHighlight] = useState({ mealId: openedMealId });
  const shownHighlight = useRef<typeof highlight>(null);
  const coveredHeight = topBarHeight + SECTION_BAR_HEIGHT;

  // A link can open another dish of the restaurant that is on screen.
  const [lastOpenedMealId, setLastOpenedMealId] = useState(openedMealId);
  if (openedMealId !== lastOpenedMealId) {
    setLastOpenedMealId(openedMealId);
    setHighlight({ mealId: openedMealId });
  }

  // A cached menu can lack the dish until its refetch arrives. Later refetches must not scroll again.
  useEffect(() => {
    const list = listRef.current;
    const index = rows.findIndex(row => row.key === highlight.mealId);
    if (
      !list ||
      !isLoaded ||
      index < 0 ||
      shownHighlight.current === highlight
    ) {
      return;
    }
    shownHighlight.current = highlight;
    const rowTop =
      getRowOffset(list, index) - list.getAbsoluteLastScrollOffset();
    const rowBottom = rowTop + (list.getLayout(index)?.height ?? 0);
    if (
      rowTop < coveredHeight ||
      rowBottom > list.getWindowSize().height - bottomInset
    ) {
      void list.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    }
  }, [rows, highlight, isLoaded, coveredHeight, bottomInset]);

  function trackScroll(scrollOffset: number): void {
    const list = listRef.current;
    if (!list) {
      return;
    }
    const visibleOffset = scrollOffset + coveredHeight;
    setIsBarPinned(visibleOffset > list.getFirstItemOffset());
    if (!isJumping.current) {
      setSectionKey(
        findSectionKey(list, rows, visibleOffset + SECTION_SWITCH_MARGIN),
      );
    }
  }

  /** The chosen section stays selected even if the list ends before its heading reaches the top. */
  async function showSection(key: string): Promise<void> {
    setSectionKey(key);
    isJumping.current = true;
    await listRef.current?.scrollToIndex({
      index: rows.findIndex(row => row.key === key),
      viewOffset: -coveredHeight,
      animated: false,
    });
    isJumping.current = false;
  }

  return {
    listRef,
    isBarPinned,
    sectionKey: sectionKey ?? rows[0]?.key,
    highlightedMealId: highlight.mealId,
    onListLoad: () => setIsLoaded(true),
    trackScroll,
    showSection,
    showMeal: (mealId: string) => setHighlight({ mealId }),
  };
}
