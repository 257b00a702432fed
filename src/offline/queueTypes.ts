import type { InferOutput } from 'valibot';
import type { CreatedPriceReport } from '../api/prices';
import type { Schema } from '../api/types';
import type { EntryState } from './entryState';
import type {
  existingRestaurantSchema,
  newRestaurantSchema,
  payloadSchema,
  priceLineSchema,
} from './payloadSchemas';

export type ExistingRestaurant = InferOutput<typeof existingRestaurantSchema>;
export type NewRestaurant = InferOutput<typeof newRestaurantSchema>;
export type RestaurantChoice = ExistingRestaurant | NewRestaurant;
export type PriceLine = InferOutput<typeof priceLineSchema>;

export type QueuedPayload = InferOutput<typeof payloadSchema>;
export type MutationKind = QueuedPayload['kind'];
export type Payload<Kind extends MutationKind> = Extract<
  QueuedPayload,
  { kind: Kind }
>;

export type PriceReportPayload = Payload<'priceReport'>;
export type MenuLinesPayload = Payload<'menuLines'>;
export type PricesPayload = PriceReportPayload | MenuLinesPayload;
export type CorrectionPayload = Payload<'mealCorrection' | 'report'>;
export type VotePayload = Payload<'vote'>;

export interface EntryIdentity {
  /** The idempotency key. */
  clientId: string;
  /** When the user saved the entry, as an ISO time on the phone's clock. */
  createdAt: string;
}

export type QueuedMutation = EntryIdentity &
  EntryState & { payload: QueuedPayload };

/** What the server returned for an entry. Each kind sets its own fields. */
export interface SendResult {
  heatEarned?: number;
  priceReport?: CreatedPriceReport;
  /** One for each line of a menu. */
  lineOutcomes?: CreatedPriceReport['outcome'][];
  correction?: Schema<'MealCorrectionResult'>;
  recommendation?: Schema<'Recommendation'>;
}

export type SubmitOutcome =
  | { status: 'sent'; clientId: string; result: SendResult }
  | { status: 'waiting'; clientId: string }
  | { status: 'rejected'; error: unknown };

/** `reverted` means that the server holds nothing of the entry. */
export type UndoOutcome = 'reverted' | 'waiting' | 'failed';
