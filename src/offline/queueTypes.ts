import type { ResponseBody, Schema } from '../api/types';
import type { Coordinates, LocalPhoto } from '../services';

// The types down to QueuedMutation are the stored format. Phones keep queues across
// updates, so a change needs an optional field or a new version in queueStorage.ts.

/** What the price forms need to know of a restaurant's city. */
export interface CurrencyRules {
  currency: string;
  currencyDigits: number;
  maxPrice: string;
}

interface RestaurantChoiceBase {
  name: string;
  category: Schema<'RestaurantCard'>['category'];
  city: CurrencyRules & { id: Schema<'City'>['id'] };
}

export interface ExistingRestaurant extends RestaurantChoiceBase {
  type: 'existing';
  id: string;
  thumbnailUrl: string | null;
}

/** A restaurant that is created when the first entry that names it is sent. */
export interface NewRestaurant extends RestaurantChoiceBase {
  type: 'new';
  clientId: string;
  address: string;
  position: Coordinates | null;
}

export type RestaurantChoice = ExistingRestaurant | NewRestaurant;

export interface PriceLine {
  dishName: string;
  /** A decimal string, as `parsePrice` returns it. */
  price: string;
  isSideOrDrink: boolean;
}

export interface PriceReportPayload extends PriceLine {
  kind: 'priceReport';
  restaurant: RestaurantChoice;
  photo: LocalPhoto | null;
}

export interface MenuLinesPayload {
  kind: 'menuLines';
  restaurant: RestaurantChoice;
  lines: PriceLine[];
}

export type PricesPayload = PriceReportPayload | MenuLinesPayload;

export interface VotePayload {
  kind: 'vote';
  listId: string;
  restaurantId: string;
  restaurantName: string;
  /** 0 removes the vote. */
  value: 1 | -1 | 0;
}

/** What remains of a price report once its price is saved, so that a photo never blocks a price. */
export interface MealPhotoPayload {
  kind: 'mealPhoto';
  restaurant: ExistingRestaurant;
  mealId: string;
  dishName: string;
  photo: LocalPhoto;
  photoClientId: string;
}

/** Deletes what an undone entry created on the server. */
export interface RemovalPayload {
  kind: 'removal';
  reportIds: string[];
  photoId: string | null;
}

/** What features add to the queue. */
export type MutationPayload =
  PriceReportPayload | MenuLinesPayload | VotePayload;

/** The queue adds the last two kinds itself. */
export type QueuedPayload = MutationPayload | MealPhotoPayload | RemovalPayload;

export interface QueuedMutation<Payload = QueuedPayload> {
  clientId: string;
  /** When the member saved it, as an ISO time. */
  createdAt: string;
  payload: Payload;
  /** Only `pending` entries are sent. `rejected` is a 4xx; `setAside` waits for Retry. */
  status: 'pending' | 'rejected' | 'setAside';
  errorCode: string | null;
  serverErrorCount: number;
  /** Its request left the phone, so the server may have saved its prices or photo. */
  isPossiblySaved: boolean;
  /** Discarded while possibly saved: it is replayed to learn its ids, then removed. */
  isDiscarded: boolean;
}

/** An entry that the member sees, as opposed to the queue's clean-up after Undo and Discard. */
export type VisibleEntry = QueuedMutation<MutationPayload | MealPhotoPayload>;

export interface SendResult {
  reportIds: string[];
  heatEarned: number;
  /** Set for a `priceReport`. */
  priceReport?: ResponseBody<'/price-reports', 'post'>;
  /** Set once a `priceReport`'s photo is uploaded. */
  photoId?: string;
}

export type SubmitOutcome =
  | { status: 'sent'; clientId: string; result: SendResult }
  | { status: 'waiting'; clientId: string }
  | { status: 'rejected'; error: unknown };
