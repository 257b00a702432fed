import type {
  Foodlist,
  FoodlistItem,
  FoodlistSummary,
} from '../../api/foodlists';
import type { NotificationSettings } from '../../api/notifications';
import { createCity, createMeal } from './nearby';

/** `id` is also the restaurant's name. */
export function createFoodlistItem(
  id: string,
  overrides: Partial<FoodlistItem> = {},
): FoodlistItem {
  return {
    restaurant: {
      id,
      name: id,
      category: 'mexican',
      address: '14 Pecan Row',
      lat: 30.27,
      lng: -97.74,
    },
    meal: createMeal(),
    thread: null,
    netVotes: 10,
    myVote: 0,
    ...overrides,
  };
}

export function createFoodlist(overrides: Partial<Foodlist> = {}): Foodlist {
  const { items = [createFoodlistItem('Luz'), createFoodlistItem('Rosa')] } =
    overrides;
  return {
    id: 'tacos',
    title: 'Best tacos',
    official: true,
    fromThread: false,
    shareUrl: 'https://fairplate.example/lists/tacos',
    city: createCity(),
    itemCount: items.length,
    followerCount: 3,
    isFollowing: false,
    updatedAt: '2027-01-04T12:00:00.000Z',
    threadPost: null,
    items,
    ...overrides,
  };
}

export function createFoodlistPage(...lists: Foodlist[]) {
  const summaries: FoodlistSummary[] = lists.map(({ items, ...list }) => ({
    ...list,
    pins: items.map(item => item.restaurant),
  }));
  return { items: summaries, nextCursor: null };
}

export function createNotificationSettings(
  overrides: Partial<NotificationSettings> = {},
): NotificationSettings {
  return {
    notifyListChanges: true,
    notifyUpvotes: true,
    quietStart: '22:00',
    quietEnd: '08:00',
    lastQuietHours: { quietStart: '22:00', quietEnd: '08:00' },
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    ...overrides,
  };
}
