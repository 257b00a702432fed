import { z } from 'zod';
import {
  clientTimeSchema,
  sentAtSchema,
} from '../client-mutations/client-time.js';
import { clientIdSchema } from '../client-mutations/run-once.js';
import { voteValueSchema } from '../foodlists/schemas.js';

export const voteBodySchema = z.object({
  clientId: clientIdSchema,
  value: voteValueSchema,
  votedAt: clientTimeSchema.meta({
    description: 'When the user tapped. The latest tap wins.',
  }),
  sentAt: sentAtSchema,
});

export const voteResultSchema = z
  .object({
    listId: z.string(),
    restaurantId: z.string(),
    netVotes: z.int(),
    myVote: voteValueSchema,
    isRemoved: z.boolean().meta({
      description: 'Whether this vote removed the restaurant from the list.',
    }),
  })
  .meta({ id: 'VoteResult' });

export type VoteResult = z.output<typeof voteResultSchema>;
