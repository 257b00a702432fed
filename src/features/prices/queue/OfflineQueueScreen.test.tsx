import { act, fireEvent, screen } from '@testing-library/react-native';
import type { QueuedPayload } from '../../../offline/queueTypes';
import { createTestServices } from '../../../test/createTestServices';
import {
  createPricePayload,
  createPriceReportResult,
  createVotePayload,
  storeQueue,
} from '../../../test/factories/queue';
import { createCurrentUser } from '../../../test/factories/users';
import { getRequests } from '../../../test/mockApi';
import { pressButton } from '../../../test/pressButton';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { PendingQueueCard } from '../PendingQueueCard';
import { OfflineQueueScreen } from './OfflineQueueScreen';

const user = createCurrentUser();
const payload = createPricePayload();
const rejectedEntry = {
  payload,
  status: 'rejected',
  errorCode: 'restaurant_removed',
} as const;

async function renderQueue(
  entries: Parameters<typeof storeQueue>[1],
  { isConnected = true, element = <OfflineQueueScreen /> } = {},
) {
  await storeQueue(user.id, entries);
  const services = createTestServices();
  services.connectivity.setConnected(isConnected);
  return renderWithProviders(element, {
    user,
    services,
    api: { 'POST /price-reports': createPriceReportResult() },
  });
}

test('a listed entry is sent on reconnection', async () => {
  const { services } = await renderQueue([{ payload }], { isConnected: false });
  await screen.findByText('Falafel wrap');

  act(() => services.connectivity.setConnected(true));

  expect(await screen.findByText('Nothing is waiting')).toBeVisible();
  expect(getRequests('POST /price-reports')).toHaveLength(1);
});

test('a rejected entry renders its reason', async () => {
  await renderQueue([rejectedEntry]);

  expect(
    await screen.findByText('This place isn’t listed any more.'),
  ).toBeVisible();
});

test('Edit opens the form of a rejected entry', async () => {
  const { onNavigate } = await renderQueue([rejectedEntry]);

  await pressButton('Edit Falafel wrap');

  expect(onNavigate).toHaveBeenCalledWith('AddMeal', {
    editedClientId: 'entry-1',
  });
});

test('Discard removes an entry after a confirmation', async () => {
  await renderQueue([rejectedEntry]);

  await pressButton('Discard Falafel wrap');
  await screen.findByText('Discard this?');
  fireEvent.press(screen.getAllByText('Discard').pop()!);

  expect(await screen.findByText('Nothing is waiting')).toBeVisible();
  expect(getRequests('POST /price-reports')).toEqual([]);
});

test('Retry sends a failed entry', async () => {
  await renderQueue([{ payload, status: 'failed' }]);

  await pressButton('Retry Falafel wrap');

  expect(await screen.findByText('Nothing is waiting')).toBeVisible();
});

describe('an Undo', () => {
  const removal: QueuedPayload = {
    kind: 'removal',
    reportIds: ['report-1'],
    photoId: null,
  };
  const namedRemoval = { ...removal, dishName: 'Falafel wrap' };

  test.each([
    ['Remove: Falafel wrap', { payload: namedRemoval }],
    [
      'Remove: Falafel wrap',
      { payload, status: 'cancelled', serverErrorCount: 0 },
    ],
    ['Remove: 1 price', { payload: removal }],
  ] as const)('that is queued renders as %j', async (title, entry) => {
    await renderQueue([entry], { isConnected: false });

    expect(await screen.findByText(title)).toBeVisible();
  });

  test('that failed is sent by Retry', async () => {
    await renderQueue([{ payload: namedRemoval, status: 'failed' }]);

    await pressButton('Retry Remove: Falafel wrap');

    await screen.findByText('Nothing is waiting');
    expect(getRequests('DELETE /price-reports/report-1')).toHaveLength(1);
  });

  test('counts in PendingQueueCard', async () => {
    await renderQueue([{ payload: removal }], {
      isConnected: false,
      element: <PendingQueueCard />,
    });

    expect(await screen.findByText('1 item waiting to send')).toBeVisible();
  });
});

describe('PendingQueueCard', () => {
  const options = { isConnected: false, element: <PendingQueueCard /> };

  test.each([
    ['1 meal waiting to send', [{ payload }]],
    [
      '2 items waiting to send',
      [{ payload: createVotePayload() }, { payload }],
    ],
    ['1 meal couldn’t be sent', [rejectedEntry, { payload }]],
  ])('renders %j', async (title, entries) => {
    await renderQueue(entries, options);

    expect(await screen.findByText(title)).toBeVisible();
    expect(
      screen.getByText('Falafel wrap · $6.00 at Olive & Thyme'),
    ).toBeVisible();
  });
});
