import type { QueryClient } from '@tanstack/react-query';
import { api } from '../../api/request';
import { currentUserQueryKey } from '../../api/session';
import type { CurrentUser, RequestBody } from '../../api/types';
import type { Payload } from '../queueTypes';
import type { MutationHandler } from './types';

async function savePreference(
  body: RequestBody<'/me', 'patch'>,
  queryClient: QueryClient,
) {
  const user = await api.patch('/me', { body });
  // Another account may have signed in during the request.
  queryClient.setQueryData<CurrentUser>(currentUserQueryKey, current =>
    !current || current.id === user.id ? user : current,
  );
  return {};
}

export const mapsAppHandler: MutationHandler<Payload<'mapsApp'>> = {
  changes: [],
  getReplacementKey: () => 'account',
  send: ({ mapsApp }, { queryClient }) =>
    savePreference({ mapsApp }, queryClient),
};

export const cityHandler: MutationHandler<Payload<'city'>> = {
  changes: [],
  getReplacementKey: () => 'account',
  send: ({ cityId }, { queryClient }) =>
    savePreference({ cityId }, queryClient),
};
