import { setDeviceConnected } from '../api/connectivity';
import {
  createPricePayload,
  createPriceReportResult,
} from '../test/factories/queue';
import {
  createErrorResponse,
  getRequests,
  mockApi,
  NETWORK_ERROR,
} from '../test/mockApi';
import {
  advanceTime,
  getSentDishNames,
  POST_PRICE,
  setUpQueueTests,
} from '../test/queueHarness';
import { SUBMIT_TIMEOUT_MS } from './OfflineQueue';

const { openQueue } = setUpQueueTests();

const DELETE_REPORT = 'DELETE /price-reports/report-1';

beforeEach(() => mockApi({ [DELETE_REPORT]: null }));

describe('undo', () => {
  test('an entry that was never sent causes no request', async () => {
    const { queue, reconnect } = await openQueue();
    setDeviceConnected(false);
    const clientId = await queue.enqueue(createPricePayload());

    await queue.undo(clientId);
    await reconnect();

    expect(getSentDishNames()).toEqual([]);
  });

  test('a sent report is deleted, even if Undo was tapped offline before a restart', async () => {
    const { queue } = await openQueue();
    const clientId = await queue.enqueue(createPricePayload());
    await advanceTime();
    setDeviceConnected(false);

    await queue.undo(clientId);
    queue.close();
    await (await openQueue()).reconnect();

    expect(getRequests(DELETE_REPORT)).toHaveLength(1);
  });

  describe('a report whose response was lost', () => {
    async function undoLostReport() {
      const { queue, reconnect } = await openQueue();
      mockApi({ [POST_PRICE]: NETWORK_ERROR });
      const clientId = await queue.enqueue(createPricePayload());
      await advanceTime();
      await queue.undo(clientId);
      mockApi({ [POST_PRICE]: createPriceReportResult() });
      await reconnect();
      return { queue, clientId };
    }

    test('is replayed with its client id', async () => {
      const { clientId } = await undoLostReport();

      expect(getRequests(POST_PRICE)[1]?.body).toMatchObject({ clientId });
    });

    test('is deleted', async () => {
      await undoLostReport();

      expect(getRequests(DELETE_REPORT)).toHaveLength(1);
    });

    test('leaves the queue', async () => {
      const { queue } = await undoLostReport();

      expect(queue.getEntries()).toEqual([]);
    });
  });

  test('a report that is in flight is deleted once it is saved', async () => {
    const { queue } = await openQueue();
    mockApi({
      [POST_PRICE]: () =>
        new Promise(resolve =>
          setTimeout(resolve, 100, createPriceReportResult()),
        ),
    });
    const clientId = await queue.enqueue(createPricePayload());
    await advanceTime(50);

    await queue.undo(clientId);
    await advanceTime(50);

    expect(getRequests(DELETE_REPORT)).toHaveLength(1);
  });

  test('a repeat does not delete the earlier report that it returned', async () => {
    const { queue } = await openQueue();
    mockApi({ [POST_PRICE]: createPriceReportResult({ outcome: 'repeat' }) });
    const clientId = await queue.enqueue(createPricePayload());
    await advanceTime();

    await queue.undo(clientId);
    await advanceTime();

    expect(getRequests(DELETE_REPORT)).toEqual([]);
  });

  test('a report that is already deleted counts as removed', async () => {
    const { queue, onBackgroundRejection } = await openQueue();
    mockApi({
      [DELETE_REPORT]: createErrorResponse(404, 'price_report_not_found'),
    });
    const clientId = await queue.enqueue(createPricePayload());
    await advanceTime();

    await queue.undo(clientId);
    await advanceTime();

    expect(queue.getEntries()).toEqual([]);
    expect(onBackgroundRejection).not.toHaveBeenCalled();
  });
});

describe('submitUndo', () => {
  async function sendPrice() {
    const { queue } = await openQueue();
    const clientId = await queue.enqueue(createPricePayload());
    await advanceTime();
    return { queue, clientId };
  }

  test.each([
    ['succeeds', null, 'reverted'],
    ['has no response', NETWORK_ERROR, 'waiting'],
    ['receives a 500', createErrorResponse(500, 'internal_error'), 'waiting'],
    ['receives a 403', createErrorResponse(403, 'account_banned'), 'failed'],
  ])('reports a deletion that %s', async (_, response, expected) => {
    const { queue, clientId } = await sendPrice();
    mockApi({ [DELETE_REPORT]: response });

    expect(await queue.submitUndo(clientId)).toBe(expected);
  });

  test('stops waiting for a slow server', async () => {
    const { queue, clientId } = await sendPrice();
    mockApi({ [DELETE_REPORT]: new Promise(() => {}) });

    const outcome = queue.submitUndo(clientId);
    await advanceTime(SUBMIT_TIMEOUT_MS);

    expect(await outcome).toBe('waiting');
  });

  test('reverts an unsent entry while offline', async () => {
    setDeviceConnected(false);
    const { queue, clientId } = await sendPrice();

    expect(await queue.submitUndo(clientId)).toBe('reverted');
  });

  test('waits for an entry whose response was lost', async () => {
    mockApi({ [POST_PRICE]: NETWORK_ERROR });
    const { queue, clientId } = await sendPrice();

    expect(await queue.submitUndo(clientId)).toBe('waiting');
  });

  test('retries the deletion after a 500', async () => {
    const { queue, clientId } = await sendPrice();
    mockApi({ [DELETE_REPORT]: createErrorResponse(500, 'internal_error') });
    await queue.submitUndo(clientId);
    mockApi({ [DELETE_REPORT]: null });

    await advanceTime(1_000);

    expect(getRequests(DELETE_REPORT)).toHaveLength(2);
  });

  test('keeps an entry whose replay receives five 500s', async () => {
    mockApi({ [POST_PRICE]: createErrorResponse(500, 'internal_error') });
    const { queue, clientId } = await sendPrice();

    await queue.submitUndo(clientId);
    await advanceTime(120_000);

    expect(queue.getEntries()).toMatchObject([{ status: 'cancelFailed' }]);
  });
});

describe('replace', () => {
  const correction = createPricePayload({ dishName: 'Corrected' });

  async function openQueueWithEntry() {
    const opened = await openQueue();
    setDeviceConnected(false);
    await opened.queue.enqueue(createPricePayload({ dishName: 'Original' }));
    return { ...opened, original: opened.queue.getEntries()[0]! };
  }

  test('sends only the correction', async () => {
    const { queue, original, reconnect } = await openQueueWithEntry();

    await queue.replace(original, correction);
    await reconnect();

    expect(getSentDishNames()).toEqual(['Corrected']);
  });

  test('keeps the original’s time', async () => {
    const { queue, original, reconnect } = await openQueueWithEntry();
    await advanceTime(60_000);

    await queue.replace(original, correction);
    await reconnect();

    expect(getRequests(POST_PRICE)).toMatchObject([
      { body: { observedAt: original.createdAt } },
    ]);
  });

  test('keeps the original if the correction is rejected', async () => {
    const { queue, original } = await openQueueWithEntry();
    setDeviceConnected(true);
    mockApi({ [POST_PRICE]: createErrorResponse(422, 'offensive_text') });

    await queue.replace(original, correction);

    expect(queue.getEntries()).toMatchObject([
      { status: 'replacing', payload: { dishName: 'Original' } },
    ]);
  });

  test('deletes an original whose response was lost before it sends the correction', async () => {
    const { queue, original, reconnect } = await openQueueWithEntry();
    mockApi({ [POST_PRICE]: NETWORK_ERROR });
    await reconnect();
    let dishNamesAtDeletion;
    mockApi({
      [POST_PRICE]: createPriceReportResult(),
      [DELETE_REPORT]: () => (dishNamesAtDeletion = getSentDishNames()),
    });
    setDeviceConnected(true);

    await queue.replace(original, correction);

    expect(dishNamesAtDeletion).toEqual(['Original', 'Original']);
  });

  test('deletes the original if it was sent while being edited', async () => {
    const { queue, original, reconnect } = await openQueueWithEntry();
    await reconnect();
    mockApi({ [POST_PRICE]: createPriceReportResult({ id: 'report-2' }) });

    await queue.replace(original, correction);
    await advanceTime();

    expect(getRequests(DELETE_REPORT)).toHaveLength(1);
  });
});
