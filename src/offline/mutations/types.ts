import type { QueryClient } from '@tanstack/react-query';
import type { ChangedData } from '../../api/invalidation';
import type { Services } from '../../services';
import type { EntryIdentity, QueuedPayload, SendResult } from '../queueTypes';

export interface SendDependencies extends Pick<
  Services,
  'fileStore' | 'random'
> {
  queryClient: QueryClient;
}

export interface StepResult {
  /** The next step, sent under the same client id. Absent if the entry is complete. */
  nextPayload?: QueuedPayload;
  /** The mutation that reverts this step, for Undo. */
  undoPayload?: QueuedPayload;
  /** Resolves a pending `submit` call, even if another step follows. */
  result?: SendResult;
  /** Replaces the handler's `changes` for this step. */
  changes?: ChangedData[];
}

export interface SendContext extends EntryIdentity, SendDependencies {
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface MutationHandler<Payload> {
  /** Sends one request. It must be idempotent, because a lost response causes a retry. */
  send: (payload: Payload, context: SendContext) => Promise<StepResult>;
  /** The queries that depend on this data are invalidated after each step. */
  changes: ChangedData[];
  /** True if `send` can return an `undoPayload` for `payload`. */
  isUndoable?: (payload: Payload) => boolean;
  /** A new entry replaces the queued entries of its kind that have the same key. */
  getReplacementKey?: (payload: Payload) => string;
  /** Sent after all other kinds, because on a weak signal one upload can take minutes. */
  isUpload?: boolean;
}
