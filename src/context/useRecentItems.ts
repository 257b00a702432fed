import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';

const MAX_ITEM_COUNT = 6;

/** A bounded list persisted under `storageKey`, newest first, with one item per `getId` value. */
export function useRecentItems<Item>(
  storageKey: string,
  getId: (item: Item) => string,
) {
  const queryClient = useQueryClient();
  const queryKey = ['recentItems', storageKey] as const;
  const { data: items = [] } = useQuery({
    queryKey,
    queryFn: async () =>
      JSON.parse((await AsyncStorage.getItem(storageKey)) ?? '[]') as Item[],
    staleTime: Infinity,
    meta: { persist: false },
  });

  function setItems(nextItems: Item[]) {
    queryClient.setQueryData(queryKey, nextItems);
    void AsyncStorage.setItem(storageKey, JSON.stringify(nextItems));
  }

  function addItem(item: Item) {
    const otherItems = items.filter(other => getId(other) !== getId(item));
    setItems([item, ...otherItems].slice(0, MAX_ITEM_COUNT));
  }

  return { items, addItem, clearItems: () => setItems([]) };
}
