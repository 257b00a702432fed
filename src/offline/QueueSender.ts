import { onlineManager } from '@tanstack/react-query';
import { getErrorCode } from '../api/errors';
import { getHandler } from './mutations';
import type { SendDependencies, StepResult } from './mutations/types';
import { applyEvent, getFailureCause, isSendable } from './queueEntries';
import { QueueStorageError } from './queueStorage';
import type { QueueStore } from './QueueStore';
import type { QueuedMutation } from './queueTypes';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** After `retryLater`, no later entry is sent before this one. */
type StepOutcome = 'continue' | 'retryLater';

export interface SenderListener {
  onStepSent: (entry: QueuedMutation, step: StepResult) => void;
  onRejected: (entry: QueuedMutation, error: unknown) => void;
  /** Receives an error that is neither the API's nor the storage's. */
  onException: (error: unknown) => void;
  /** Sending stopped, because the queue is empty or until a retry or reconnection. */
  onIdle: () => void;
}

/** Sends one account's pending entries in order, one at a time, with exponential backoff. */
export class QueueSender {
  private isSending = false;
  private isStopped = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | null = null;

  constructor(
    private readonly store: QueueStore,
    private readonly dependencies: SendDependencies,
    private readonly listener: SenderListener,
  ) {}

  /** Sends now, even if a retry is scheduled for later. */
  async flush(): Promise<void> {
    if (this.isSending) {
      return;
    }
    this.clearRetryTimer();
    this.isSending = true;
    try {
      await this.sendEntries();
    } catch (error) {
      if (error instanceof QueueStorageError) {
        this.scheduleRetry();
      } else {
        this.listener.onException(error);
      }
    }
    this.isSending = false;
    this.listener.onIdle();
  }

  /** A request in flight still records its result in this account's store. */
  stop(): void {
    this.isStopped = true;
    this.clearRetryTimer();
  }

  private async sendEntries(): Promise<void> {
    for (let entry = this.findNext(); entry; entry = this.findNext()) {
      if ((await this.sendStep(entry)) === 'retryLater') {
        return this.scheduleRetry();
      }
    }
  }

  private findNext(): QueuedMutation | undefined {
    if (this.isStopped || !onlineManager.isOnline()) {
      return undefined;
    }
    const entries = this.store.entries.filter(isSendable);
    return (
      entries.find(({ payload }) => !getHandler(payload).isUpload) ?? entries[0]
    );
  }

  private async sendStep(entry: QueuedMutation): Promise<StepOutcome> {
    const { clientId, createdAt, payload } = entry;
    const handler = getHandler(payload);
    if (
      entry.status === 'pending' &&
      !entry.isPossiblySaved &&
      handler.isUndoable?.(payload)
    ) {
      // Persisted before the request is sent. The loop then reads the entry again.
      await this.store.dispatch(clientId, { type: 'requestStarted' });
      return 'continue';
    }

    let step: StepResult;
    try {
      step = await handler.send(payload, {
        ...this.dependencies,
        clientId,
        createdAt,
        onProgress: fraction => this.store.setUpload({ clientId, fraction }),
      });
    } catch (error) {
      return this.handleFailure(clientId, error);
    } finally {
      this.store.setUpload(null);
    }
    this.failureCount = 0;
    await this.store.updateEntry(clientId, current =>
      this.completeStep(current, step),
    );
    this.listener.onStepSent(entry, step);
    return 'continue';
  }

  /** `entry` is read after the response, because it may have been cancelled meanwhile. */
  private completeStep(
    entry: QueuedMutation,
    step: StepResult,
  ): QueuedMutation | null {
    const isCancelled = entry.status === 'cancelled';
    if (!isCancelled) {
      this.store.recordStep(entry.clientId, step);
    }
    const nextPayload = isCancelled ? step.undoPayload : step.nextPayload;
    return applyEvent(
      { ...entry, payload: nextPayload ?? entry.payload },
      { type: 'requestSucceeded', hasNextStep: nextPayload !== undefined },
    );
  }

  private async handleFailure(
    clientId: string,
    error: unknown,
  ): Promise<StepOutcome> {
    const cause = getFailureCause(error);
    if (cause === 'exception') {
      this.listener.onException(error);
    }
    await this.store.dispatch(clientId, {
      type: 'requestFailed',
      cause,
      errorCode: getErrorCode(error),
    });
    const entry = this.store.findEntry(clientId);
    if (entry?.status === 'rejected') {
      this.listener.onRejected(entry, error);
    }
    return entry && isSendable(entry) ? 'retryLater' : 'continue';
  }

  private scheduleRetry(): void {
    if (this.isStopped) {
      return;
    }
    const delayMs = Math.min(
      FIRST_RETRY_DELAY_MS * 2 ** this.failureCount,
      MAX_RETRY_DELAY_MS,
    );
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => void this.flush(), delayMs);
  }

  private clearRetryTimer(): void {
    if (this.retryTimer !== null) {
      clearTimeout(this.retryTimer);
      this.retryTimer = null;
    }
  }
}
