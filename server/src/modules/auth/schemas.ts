import { z } from 'zod';
import { MAX_PHONE_LENGTH } from '../../domain/limits.js';
import { PROVIDERS } from '../../models/identity.js';
import { verificationCodeSchema } from './verification-codes.js';

export const secretSchema = z.string().min(1).max(4096);

export const signInOptionsSchema = z
  .object({ providers: z.array(z.enum(PROVIDERS)), contactEmail: z.string() })
  .meta({ id: 'SignInOptions' });

export const phoneCountrySchema = z
  .object({
    countryCode: z.string(),
    name: z.string(),
    callingCode: z.string(),
    exampleNumber: z.string(),
  })
  .meta({ id: 'PhoneCountry' });

export const phoneFieldsSchema = z.object({
  phone: z.string().max(MAX_PHONE_LENGTH),
  countryCode: z
    .string()
    .length(2)
    .toUpperCase()
    .optional()
    .meta({ description: 'Applies when phone has no calling code' }),
});

export const codeDeliverySchema = z.object({ resendAfterSeconds: z.int() });

export const exchangeRequestSchema = z.object({
  code: secretSchema,
  codeVerifier: z.string().min(43).max(128),
  emailCode: verificationCodeSchema.optional(),
});
export type ExchangeRequest = z.output<typeof exchangeRequestSchema>;

export const signInResultSchema = z
  .discriminatedUnion('status', [
    z.object({ status: z.literal('signed_in'), token: z.string() }),
    z.object({
      status: z.literal('username_required'),
      registrationToken: z.string(),
    }),
    z.object({ status: z.literal('email_code_required'), email: z.string() }),
  ])
  .meta({ id: 'SignInResult' });
export type SignInResult = z.output<typeof signInResultSchema>;
