import { QueryClient } from '@tanstack/react-query';
import { setDeviceConnected } from '../api/connectivity';
import { OfflineQueue } from '../offline/OfflineQueue';
import { createTestServices } from './createTestServices';
import { createPriceReportResult } from './factories/queue';
import { getRequests, mockApi, type MockRequest } from './mockApi';

export const POST_PRICE = 'POST /price-reports';

/** Runs every promise and timer that is due within `durationMs`. */
export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function getDishName({ body }: MockRequest): string {
  return (body as { dishName: string }).dishName;
}

export function getSentDishNames(): string[] {
  return getRequests(POST_PRICE).map(getDishName);
}

/** Gives each test fake timers, a network and an API that accepts prices. */
export function setUpQueueTests() {
  let queues: OfflineQueue[] = [];

  beforeEach(() => {
    jest.useFakeTimers();
    setDeviceConnected(true);
    mockApi({ [POST_PRICE]: createPriceReportResult() });
  });
  afterEach(() => {
    queues.forEach(queue => queue.close());
    queues = [];
    jest.useRealTimers();
  });

  /** Opens a queue as an app launch does. */
  async function openQueue(
    accountId = 'user-1',
    services = createTestServices(),
  ) {
    const onBackgroundRejection = jest.fn();
    const onException = jest.fn();
    const queue = new OfflineQueue({
      ...services,
      queryClient: new QueryClient(),
      onBackgroundRejection,
      onException,
    });
    queues.push(queue);
    await queue.open(accountId);
    await advanceTime();

    async function reconnect() {
      setDeviceConnected(true);
      queue.flush();
      await advanceTime();
    }
    return { queue, services, onBackgroundRejection, onException, reconnect };
  }

  return { openQueue };
}
