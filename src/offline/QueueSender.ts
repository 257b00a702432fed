import { onlineManager } from '@tanstack/react-query';
import {
  createEntry,
  isRejection,
  isRemovableStep,
  recordFailure,
} from './queueEntries';
import type { QueueStore } from './QueueStore';
import type { QueuedMutation, QueuedPayload } from './queueTypes';
import { sendEntry, type SendDependencies, type StepResult } from './sendEntry';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface SenderListener {
  onStepSent: (entry: QueuedMutation, step: StepResult) => void;
  onRejected: (entry: QueuedMutation, error: unknown) => void;
  /** Sending stopped, because the queue is empty or until a retry or reconnection. */
  onIdle: () => void;
}

/** `entry` is read after the response, as the member may have discarded it meanwhile. */
function advanceEntry(
  entry: QueuedMutation,
  { nextPayload, result, photoId }: StepResult,
): QueuedMutation | null {
  const payload: QueuedPayload | null = entry.isDiscarded
    ? {
        kind: 'removal',
        reportIds: result?.reportIds ?? [],
        photoId: photoId ?? null,
      }
    : nextPayload;
  return payload && createEntry(entry.clientId, payload, entry.createdAt);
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
      for (let entry = this.findNext(); entry; entry = this.findNext()) {
        await this.sendStep(entry);
      }
    } catch {
      this.scheduleRetry();
    }
    this.isSending = false;
    this.listener.onIdle();
  }

  /** A request in flight still records its result in this account's store. */
  stop(): void {
    this.isStopped = true;
    this.clearRetryTimer();
  }

  /** Photos go last, because on a weak signal one upload can take minutes. */
  private findNext(): QueuedMutation | undefined {
    if (this.isStopped || !onlineManager.isOnline()) {
      return undefined;
    }
    const pending = this.store.entries.filter(
      entry => entry.status === 'pending',
    );
    return (
      pending.find(entry => entry.payload.kind !== 'mealPhoto') ?? pending[0]
    );
  }

  /** Rejects if the entry must be retried before any later one is sent. */
  private async sendStep(entry: QueuedMutation): Promise<void> {
    const { clientId } = entry;
    if (isRemovableStep(entry) && !entry.isPossiblySaved) {
      // Persisted before the request leaves. The loop then reads the entry again.
      return this.store.updateEntry(clientId, current => ({
        ...current,
        isPossiblySaved: true,
      }));
    }

    let step: StepResult;
    try {
      step = await sendEntry(entry, this.dependencies);
    } catch (error) {
      return this.handleFailure(entry, error);
    }
    this.failureCount = 0;
    await this.store.updateEntry(clientId, current => {
      if (!current.isDiscarded) {
        this.recordResult(clientId, step);
      }
      return advanceEntry(current, step);
    });
    this.listener.onStepSent(entry, step);
  }

  private recordResult(clientId: string, { result, photoId }: StepResult) {
    const knownResult = result ?? this.store.results.get(clientId);
    if (knownResult) {
      this.store.results.set(clientId, { ...knownResult, photoId });
    }
  }

  private async handleFailure(entry: QueuedMutation, error: unknown) {
    await this.store.updateEntry(entry.clientId, current =>
      current.isDiscarded && isRejection(error)
        ? null
        : recordFailure(current, error),
    );
    const failedEntry = this.store.findEntry(entry.clientId);
    if (failedEntry?.status === 'pending') {
      throw error;
    }
    if (failedEntry?.status === 'rejected') {
      this.listener.onRejected(failedEntry, error);
    }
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
