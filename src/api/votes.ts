import type { QueryClient } from '@tanstack/react-query';
import { api } from './request';
import { foodlistKeys, invalidateFoodlist, type Foodlist } from './foodlists';
import type { RequestBody, Schema } from './types';

type VoteRequest = RequestBody<
  '/foodlists/{id}/items/{restaurantId}/vote',
  'put'
>;
export type VoteResult = Schema<'VoteResult'>;
export type VoteValue = VoteRequest['value'];

export function sendVote({
  listId,
  restaurantId,
  ...body
}: VoteRequest & {
  listId: string;
  restaurantId: string;
}): Promise<VoteResult> {
  return api.put('/foodlists/{id}/items/{restaurantId}/vote', {
    path: { id: listId, restaurantId },
    body,
  });
}

/** Writes `result` into the cached list. The other items keep their identity, so their rows do not render. */
export function applyVoteResult(
  queryClient: QueryClient,
  { listId, restaurantId, netVotes, myVote, isRemoved }: VoteResult,
): void {
  const queryKey = foodlistKeys.detail(listId);
  queryClient.setQueryData<Foodlist>(
    queryKey,
    list =>
      list && {
        ...list,
        items: list.items.map(item =>
          item.restaurant.id === restaurantId
            ? { ...item, netVotes, myVote }
            : item,
        ),
      },
  );
  // A fetch that started before the vote would overwrite it, so it is restarted.
  if (isRemoved || queryClient.isFetching({ queryKey }) > 0) {
    invalidateFoodlist(queryClient, listId);
  }
}
