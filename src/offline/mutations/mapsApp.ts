import { api } from '../../api/request';
import { currentUserQueryKey } from '../../api/session';
import type { CurrentUser } from '../../api/types';
import type { Payload } from '../queueTypes';
import type { MutationHandler } from './types';

export const mapsAppHandler: MutationHandler<Payload<'mapsApp'>> = {
  changes: [],
  getReplacementKey: () => 'account',
  async send({ mapsApp }, { queryClient }) {
    const user = await api.patch('/me', { body: { mapsApp } });
    // Another account may have signed in during the request.
    queryClient.setQueryData<CurrentUser>(currentUserQueryKey, current =>
      !current || current.id === user.id ? user : current,
    );
    return {};
  },
};
