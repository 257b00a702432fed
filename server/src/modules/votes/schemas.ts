import { z } from 'zod';
import { clientIdSchema } from '../client-mutations/run-once.js';
import { voteValueSchema } from '../foodlists/schemas.js';

export const voteBodySchema = z.object({
  clientId: clientIdSchema,
  value: voteValueSchema,
  votedAt: z.iso
    .datetime({ offset: true })
    .optional()
    .meta({ description: 'When the user tapped. The latest tap wins.' }),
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
