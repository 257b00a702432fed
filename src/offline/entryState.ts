import * as v from 'valibot';

const MAX_SERVER_ERROR_COUNT = 5;

/** A request for the entry has been sent, so the server may have applied it. */
const isPossiblySaved = v.boolean();

/** Part of the stored format: see payloadSchemas.ts. */
export const entryStateSchema = v.variant('status', [
  // Sent automatically. `errorCode` is that of the last attempt, if there was one.
  v.object({
    status: v.literal('pending'),
    isPossiblySaved,
    errorCode: v.nullable(v.string()),
    serverErrorCount: v.number(),
  }),
  // The server responded with a 4xx. Waits for Edit or Discard.
  v.object({ status: v.literal('rejected'), errorCode: v.string() }),
  // Repeated server errors, or an exception on the phone. Waits for Retry.
  v.object({ status: v.literal('failed'), isPossiblySaved }),
  // Withheld because an edited copy was submitted. Discarded once that copy is accepted.
  v.object({ status: v.literal('replacing'), isPossiblySaved }),
  // Discarded while possibly saved. Replayed to obtain its ids, then reverted.
  v.object({ status: v.literal('cancelled'), serverErrorCount: v.number() }),
  // The replay of a cancelled entry failed, so the server may still hold it. Waits for Retry.
  v.object({ status: v.literal('cancelFailed') }),
]);

export type EntryState = v.InferOutput<typeof entryStateSchema>;

export type FailureCause =
  /** A 4xx that is about the entry. */
  | 'rejection'
  /** A 5xx that may affect this entry alone. */
  | 'serverError'
  /** No network, an outage, a rate limit or an expired session. */
  | 'transient'
  /** An error that is not the API's, such as a programming error. */
  | 'exception';

export type EntryEvent =
  | { type: 'requestStarted' }
  | { type: 'requestFailed'; cause: FailureCause; errorCode: string }
  | { type: 'requestSucceeded'; hasNextStep: boolean }
  | { type: 'replacementSubmitted' }
  | { type: 'retried' }
  | { type: 'discarded' };

export const INITIAL_STATE = {
  status: 'pending',
  isPossiblySaved: false,
  errorCode: null,
  serverErrorCount: 0,
} as const satisfies EntryState;

const CANCELLED_STATE: EntryState = {
  status: 'cancelled',
  serverErrorCount: 0,
};

function getStateAfterFailure(
  state: EntryState,
  { cause, errorCode }: Extract<EntryEvent, { type: 'requestFailed' }>,
): EntryState | null {
  if (cause === 'rejection') {
    return state.status === 'cancelled'
      ? null
      : { status: 'rejected', errorCode };
  }
  if (state.status !== 'pending' && state.status !== 'cancelled') {
    return state;
  }
  const serverErrorCount =
    state.serverErrorCount + (cause === 'serverError' ? 1 : 0);
  const isFinal =
    cause === 'exception' || serverErrorCount >= MAX_SERVER_ERROR_COUNT;
  if (state.status === 'cancelled') {
    return isFinal
      ? { status: 'cancelFailed' }
      : { ...state, serverErrorCount };
  }
  return isFinal
    ? { status: 'failed', isPossiblySaved: state.isPossiblySaved }
    : { ...state, errorCode, serverErrorCount };
}

export function isCancelled({ status }: EntryState): boolean {
  return status === 'cancelled' || status === 'cancelFailed';
}

function mayBeSaved(state: EntryState): boolean {
  return (
    isCancelled(state) || ('isPossiblySaved' in state && state.isPossiblySaved)
  );
}

/** The queue's transition function. Null means that the entry is removed from the queue. */
export function getNextState(
  state: EntryState,
  event: EntryEvent,
): EntryState | null {
  switch (event.type) {
    case 'requestStarted':
      return state.status === 'pending'
        ? { ...state, isPossiblySaved: true }
        : state;
    case 'requestFailed':
      return getStateAfterFailure(state, event);
    case 'requestSucceeded':
      return event.hasNextStep ? INITIAL_STATE : null;
    case 'replacementSubmitted':
      // A saved original is reverted first: the server would merge an equal price into it.
      if (mayBeSaved(state)) {
        return CANCELLED_STATE;
      }
      return state.status === 'pending'
        ? { status: 'replacing', isPossiblySaved: false }
        : state;
    case 'retried':
      return isCancelled(state)
        ? CANCELLED_STATE
        : { ...INITIAL_STATE, isPossiblySaved: mayBeSaved(state) };
    case 'discarded':
      // Discarding a failed cancellation leaves the server as it is.
      return mayBeSaved(state) && state.status !== 'cancelFailed'
        ? CANCELLED_STATE
        : null;
  }
}
