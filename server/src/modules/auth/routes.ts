import { z } from 'zod';
import { definePageSchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { clientIdSchema } from '../client-mutations/run-once.js';
import { getWhatsAppNumber } from '../phone-numbers/parse-phone-number.js';
import { newUserSchema } from '../users/schemas.js';
import { parsePhone, PHONE_COUNTRIES } from './addresses.js';
import { resolveWhatsAppSubject } from './identities.js';
import {
  listConfiguredProviders,
  requireProvider,
  signInRateLimit,
} from './providers.js';
import {
  codeDeliverySchema,
  exchangeRequestSchema,
  phoneCountrySchema,
  phoneFieldsSchema,
  secretSchema,
  signInOptionsSchema,
  signInResultSchema,
} from './schemas.js';
import { revokeSession, signOutEverywhere } from './sessions.js';
import { registerUser, signIn, signInWithApple } from './sign-in.js';
import {
  consumeVerificationCode,
  sendVerificationCode,
  verificationCodeSchema,
} from './verification-codes.js';
import { exchangeCode, resendEmailCode } from './web-sign-in.js';

export const authRoutes = [
  defineRoute({
    method: 'get',
    path: '/auth/options',
    operationId: 'getSignInOptions',
    summary: "The configured sign-in providers and the operator's contact",
    access: 'public',
    response: signInOptionsSchema,
    handle: ({ dependencies }) => ({
      providers: listConfiguredProviders(dependencies.signIn),
      contactEmail: dependencies.config.contactEmail,
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/auth/phone-countries',
    operationId: 'listPhoneCountries',
    summary: 'Every country with its calling code, by name',
    access: 'public',
    response: definePageSchema(phoneCountrySchema),
    handle: () => ({ items: PHONE_COUNTRIES, nextCursor: null }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/whatsapp/codes',
    operationId: 'sendWhatsAppCode',
    summary: 'Sends a sign-in code by WhatsApp',
    access: 'public',
    body: phoneFieldsSchema,
    response: codeDeliverySchema.extend({
      phone: z
        .string()
        .meta({ description: 'The number in international form' }),
    }),
    async handle({ body, dependencies, request }) {
      const sender = requireProvider(dependencies.signIn, 'whatsapp');
      const phone = parsePhone(body.phone, body.countryCode);
      const delivery = await sendVerificationCode(sender, {
        address: getWhatsAppNumber(phone.number),
        ipAddress: request.ip,
      });
      return { ...delivery, phone: phone.formatInternational() };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/whatsapp',
    operationId: 'signInWithWhatsApp',
    summary: 'Signs in with a code sent by WhatsApp',
    access: 'public',
    body: phoneFieldsSchema.extend({ code: verificationCodeSchema }),
    response: signInResultSchema,
    async handle({ body, request }) {
      const phone = parsePhone(body.phone, body.countryCode).number;
      await consumeVerificationCode(body.code, {
        address: getWhatsAppNumber(phone),
        ipAddress: request.ip,
      });
      const subject = await resolveWhatsAppSubject(phone);
      return signIn({ provider: 'whatsapp', subject, phone: subject });
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/apple',
    operationId: 'signInWithApple',
    summary: 'Signs in with a Sign in with Apple credential',
    access: 'public',
    rateLimit: signInRateLimit,
    body: z.object({
      identityToken: secretSchema,
      authorizationCode: secretSchema,
      nonce: secretSchema,
    }),
    response: signInResultSchema,
    handle: ({ body, dependencies }) =>
      signInWithApple(requireProvider(dependencies.signIn, 'apple'), body),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/exchange',
    operationId: 'exchangeCode',
    summary: "Signs in with the web sign-in's one-time code",
    access: 'public',
    rateLimit: signInRateLimit,
    body: exchangeRequestSchema,
    response: signInResultSchema,
    handle: ({ body, dependencies, request }) =>
      exchangeCode(body, {
        integrations: dependencies.signIn,
        ipAddress: request.ip,
      }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/email/codes',
    operationId: 'resendEmailCode',
    summary: 'Emails a new code for a web sign-in that needs one',
    access: 'public',
    rateLimit: signInRateLimit,
    body: exchangeRequestSchema.omit({ emailCode: true }),
    response: codeDeliverySchema,
    handle: ({ body, dependencies, request }) =>
      resendEmailCode(body, {
        integrations: dependencies.signIn,
        ipAddress: request.ip,
      }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/registrations',
    operationId: 'registerUser',
    summary: 'Creates the account after a first sign-in',
    access: 'public',
    rateLimit: signInRateLimit,
    body: newUserSchema.extend({
      registrationToken: secretSchema,
      clientId: clientIdSchema.optional(),
    }),
    response: z.object({ token: z.string() }),
    status: 201,
    handle: async ({ body: { registrationToken, clientId, ...user } }) => ({
      token: await registerUser(registrationToken, user, clientId),
    }),
  }),
  defineRoute({
    method: 'delete',
    path: '/auth/session',
    operationId: 'signOut',
    summary: "Revokes the request's token",
    access: 'user',
    handle: ({ viewer }) => revokeSession(viewer.sessionId),
  }),
  defineRoute({
    method: 'delete',
    path: '/auth/sessions',
    operationId: 'signOutEverywhere',
    summary: "Revokes all of the user's tokens, the request's included",
    access: 'user',
    handle: ({ viewer }) => signOutEverywhere(viewer.id),
  }),
];
