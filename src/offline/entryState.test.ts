import {
  getNextState,
  INITIAL_STATE,
  type EntryEvent,
  type EntryState,
  type FailureCause,
} from './entryState';

const UNSENT = INITIAL_STATE;
const SENT: EntryState = { ...INITIAL_STATE, isPossiblySaved: true };
const REJECTED: EntryState = { status: 'rejected', errorCode: 'code' };
const FAILED: EntryState = { status: 'failed', isPossiblySaved: true };
const REPLACING: EntryState = { status: 'replacing', isPossiblySaved: false };
const CANCELLED: EntryState = { status: 'cancelled', serverErrorCount: 0 };
const CANCEL_FAILED: EntryState = { status: 'cancelFailed' };

function createFailure(cause: FailureCause): EntryEvent {
  return { type: 'requestFailed', cause, errorCode: 'code' };
}

test.each<[string, EntryState, EntryEvent, EntryState | null]>([
  ['a started request may be saved', UNSENT, { type: 'requestStarted' }, SENT],
  [
    'a transient failure is not counted',
    SENT,
    createFailure('transient'),
    { ...SENT, errorCode: 'code' },
  ],
  [
    'a server error is counted',
    SENT,
    createFailure('serverError'),
    { ...SENT, errorCode: 'code', serverErrorCount: 1 },
  ],
  [
    'the fifth server error fails the entry',
    { ...SENT, serverErrorCount: 4 },
    createFailure('serverError'),
    FAILED,
  ],
  [
    'an exception fails the entry at once',
    SENT,
    createFailure('exception'),
    FAILED,
  ],
  ['a 4xx rejects the entry', SENT, createFailure('rejection'), REJECTED],
  [
    'the last step removes the entry',
    SENT,
    { type: 'requestSucceeded', hasNextStep: false },
    null,
  ],
  [
    'a further step starts afresh',
    SENT,
    { type: 'requestSucceeded', hasNextStep: true },
    UNSENT,
  ],
  ['Retry makes a failed entry pending', FAILED, { type: 'retried' }, SENT],
  [
    'Retry does not restore a cancelled entry',
    CANCELLED,
    { type: 'retried' },
    CANCELLED,
  ],
  [
    'a replacement cancels an original that may be saved',
    SENT,
    { type: 'replacementSubmitted' },
    CANCELLED,
  ],
  [
    'a replacement withholds an unsent original',
    UNSENT,
    { type: 'replacementSubmitted' },
    REPLACING,
  ],
  [
    'a replacement keeps the reason for a rejection',
    REJECTED,
    { type: 'replacementSubmitted' },
    REJECTED,
  ],
  ['Discard removes an unsent entry', UNSENT, { type: 'discarded' }, null],
  ['Discard removes a rejected entry', REJECTED, { type: 'discarded' }, null],
  [
    'Discard cancels an entry that may be saved',
    FAILED,
    { type: 'discarded' },
    CANCELLED,
  ],
  [
    'an exception fails a cancellation',
    CANCELLED,
    createFailure('exception'),
    CANCEL_FAILED,
  ],
  [
    'Retry resumes a failed cancellation',
    CANCEL_FAILED,
    { type: 'retried' },
    CANCELLED,
  ],
  [
    'Discard removes a failed cancellation',
    CANCEL_FAILED,
    { type: 'discarded' },
    null,
  ],
  [
    'a 4xx removes a cancelled entry',
    CANCELLED,
    createFailure('rejection'),
    null,
  ],
  [
    'a cancelled entry outlasts an outage',
    CANCELLED,
    createFailure('transient'),
    CANCELLED,
  ],
])('%s', (_, state, event, expected) => {
  expect(getNextState(state, event)).toEqual(expected);
});
