import path from 'node:path';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import type { RecognitionTask, RecognizedPage } from './types.js';

export { prepareImage } from './prepare-image.js';
export { mapPoint } from './mesh.js';
export type {
  Box,
  GreyImage,
  Mesh,
  RecognizedPage,
  TextLine,
  WordBox,
} from './types.js';

export interface RecognizerLimits {
  maxWorkers: number;
  maxWaitingTasks: number;
  /** Covers the time in the queue as well. */
  timeoutMs: number;
  /** A worker holds about 250 MB, so it stops when it has had no task for this long. */
  idleTimeoutMs: number;
}

export interface TextRecognizer {
  /**
   * Reads the text of `task.image` in a worker thread. Aborting `signal` stops the work.
   *
   * @throws RecognitionError if the queue is full or the time limit passes.
   */
  recognize(
    task: RecognitionTask,
    signal?: AbortSignal,
  ): Promise<RecognizedPage>;
  close(): Promise<void>;
}

export class RecognitionError extends Error {
  constructor(
    readonly reason: 'queue_full' | 'timeout',
    message: string,
  ) {
    super(message);
  }
}

const DEFAULT_LIMITS: RecognizerLimits = {
  maxWorkers: 2,
  maxWaitingTasks: 6,
  timeoutMs: 45_000,
  idleTimeoutMs: 60_000,
};

// The worker is a `.ts` file when run from source and a `.js` file in the build, like this one.
const WORKER_URL = new URL(
  `recognition-worker${path.extname(import.meta.url)}`,
  import.meta.url,
);

/** Starts no thread until the first task. A worker that crashes or is aborted is replaced on demand. */
export function createTextRecognizer(
  limits: Partial<RecognizerLimits> = {},
): TextRecognizer {
  const { maxWorkers, maxWaitingTasks, timeoutMs, idleTimeoutMs } = {
    ...DEFAULT_LIMITS,
    ...limits,
  };
  const pool = new Piscina<RecognitionTask, RecognizedPage>({
    filename: WORKER_URL.href,
    minThreads: 0,
    maxThreads: maxWorkers,
    idleTimeout: idleTimeoutMs,
    // An idle worker must keep its event loop running for Tesseract's own thread.
    atomics: 'disabled',
  });
  // A crash during a task rejects that task. This event is a crash between tasks, which affects none.
  pool.on('error', error =>
    process.emitWarning(`An idle OCR worker crashed: ${String(error)}`),
  );
  // Tasks wait here, because Piscina starts no replacement worker for the tasks in its own queue.
  const queue = pLimit(maxWorkers);

  return {
    async recognize(task, signal) {
      if (
        queue.activeCount + queue.pendingCount >=
        maxWorkers + maxWaitingTasks
      ) {
        throw new RecognitionError(
          'queue_full',
          `The OCR queue is full at ${maxWaitingTasks} waiting tasks`,
        );
      }
      const timeoutSignal = AbortSignal.timeout(timeoutMs);
      const taskSignal = AbortSignal.any(
        signal ? [signal, timeoutSignal] : [timeoutSignal],
      );
      try {
        return await queue(() => pool.run(task, { signal: taskSignal }));
      } catch (error) {
        throw timeoutSignal.aborted
          ? new RecognitionError(
              'timeout',
              `OCR took longer than ${timeoutMs} ms`,
            )
          : error;
      }
    },
    close: () => pool.destroy(),
  };
}
