import type { QueryClient } from '@tanstack/react-query';
import { apiClient } from './client';
import { foodlistKeys, invalidateFoodlist, type Foodlist } from './foodlists';
import type { RequestBody, Schema } from './types';

type VoteRequest = RequestBody<
  '/foodlists/{id}/items/{restaurantId}/vote',
  'put'
>;
export type VoteResult = Schema<'VoteResult'>;
export type VoteValue = VoteRequest['value'];

export async function sendVote({
  listId,
  restaurantId,
  ...body
}: VoteRequest & {
  listId: string;
  restaurantId: string;
}): Promise<VoteResult> {
  const path = `/foodlists/${listId}/items/${restaurantId}/vote`;
  return (await apiClient.put<VoteResult>(path, body)).data;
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
  // A read that started before the vote would overwrite it, so that read starts again.
  if (isRemoved || queryClient.isFetching({ queryKey }) > 0) {
    invalidateFoodlist(queryClient, listId);
  }
  // Local favourites ranks by votes.
  void queryClient.invalidateQueries({ queryKey: ['nearby'] });
}
