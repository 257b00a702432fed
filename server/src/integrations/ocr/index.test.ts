import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { renderMenuImage } from '../../test/menu-image.js';
import {
  createTextRecognizer,
  prepareImage,
  type RecognizerLimits,
  type RecognizedPage,
} from './index.js';

const task = {
  image: await prepareImage(sharp(await renderMenuImage([['Pozole rojo']]))),
  countryCode: 'US',
};

function createRecognizer(limits: Partial<RecognizerLimits>) {
  const recognizer = createTextRecognizer({ maxWorkers: 1, ...limits });
  onTestFinished(() => recognizer.close());
  return recognizer;
}

function listWords({ lines }: RecognizedPage) {
  return lines.flatMap(line => line.words.map(word => word.text));
}

describe('createTextRecognizer', () => {
  it('rejects only the task that overflows the queue', async () => {
    const recognizer = createRecognizer({ maxWaitingTasks: 1 });
    const accepted = Promise.all([
      recognizer.recognize(task),
      recognizer.recognize(task),
    ]);

    await expect(recognizer.recognize(task)).rejects.toMatchObject({
      reason: 'queue_full',
    });
    expect((await accepted).map(listWords)).toEqual([
      ['Pozole', 'rojo'],
      ['Pozole', 'rojo'],
    ]);
  });

  it('replaces a worker that timed out', async () => {
    const recognizer = createRecognizer({});
    vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(
      AbortSignal.timeout(1),
    );

    await expect(recognizer.recognize(task)).rejects.toMatchObject({
      reason: 'timeout',
    });
    expect(listWords(await recognizer.recognize(task))).toEqual([
      'Pozole',
      'rojo',
    ]);
  });

  it('runs the waiting task after a worker crashes', async () => {
    const recognizer = createRecognizer({});
    // A worker's first message signals that it is ready, and the pool responds with the task.
    process.once('worker', worker =>
      worker.once('message', () => void worker.terminate()),
    );
    const running = recognizer.recognize(task);
    const waiting = recognizer.recognize(task);

    await expect(running).rejects.toThrow('worker exited');
    expect(listWords(await waiting)).toEqual(['Pozole', 'rojo']);
  });

  it('runs the waiting task when the running one is cancelled', async () => {
    const recognizer = createRecognizer({});
    const cancellation = new AbortController();
    process.once('worker', worker =>
      worker.once('message', () => cancellation.abort()),
    );
    const running = recognizer.recognize(task, cancellation.signal);
    const waiting = recognizer.recognize(task);

    await expect(running).rejects.toMatchObject({ name: 'AbortError' });
    expect(listWords(await waiting)).toEqual(['Pozole', 'rojo']);
  });

  it('stops a worker that is idle', async () => {
    const onExit = vi.fn();
    process.once('worker', worker => worker.once('exit', onExit));

    await createRecognizer({ idleTimeoutMs: 1 }).recognize(task);

    await vi.waitFor(() => expect(onExit).toHaveBeenCalled(), {
      timeout: 30_000,
    });
  });
});
