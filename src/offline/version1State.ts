import * as v from 'valibot';
import { UNKNOWN_CODE } from '../api/errors';
import type { EntryState } from './entryState';

/** Version 1 used `setAside` for an entry that had failed this often, and for one being replaced. */
const FAILED_SERVER_ERROR_COUNT = 5;

const storedStateSchema = v.object({
  status: v.picklist(['pending', 'rejected', 'setAside']),
  errorCode: v.nullable(v.string()),
  serverErrorCount: v.number(),
  isPossiblySaved: v.boolean(),
  isDiscarded: v.boolean(),
});

function convertState({
  status,
  errorCode,
  serverErrorCount,
  isPossiblySaved,
  isDiscarded,
}: v.InferOutput<typeof storedStateSchema>): EntryState {
  if (isDiscarded) {
    return { status: 'cancelled', serverErrorCount: 0 };
  }
  switch (status) {
    case 'pending':
      return { status, isPossiblySaved, errorCode, serverErrorCount };
    case 'rejected':
      return { status, errorCode: errorCode ?? UNKNOWN_CODE };
    case 'setAside':
      return {
        status:
          serverErrorCount >= FAILED_SERVER_ERROR_COUNT
            ? 'failed'
            : 'replacing',
        isPossiblySaved,
      };
  }
}

/** Parses an entry's state in format version 1 into the current one. */
export const version1StateSchema = v.pipe(
  storedStateSchema,
  v.transform(convertState),
);
