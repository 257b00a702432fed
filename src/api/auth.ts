import { useQuery } from '@tanstack/react-query';
import { api } from './request';
import type { RequestBody, Schema } from './types';

export type SignInResult = Schema<'SignInResult'>;
export type SignInProvider = Schema<'SignInOptions'>['providers'][number];
export type PhoneCountry = Schema<'PhoneCountry'>;
/** The web sign-in's one-time code, with the PKCE verifier that it is bound to. */
export type ExchangeGrant = RequestBody<'/auth/email/codes'>;

/** The server waits up to 8 seconds for each of its calls to a provider. */
const PROVIDER_REQUEST = { timeout: 30_000 };

export function useSignInOptions() {
  return useQuery({
    queryKey: ['signInOptions'],
    queryFn: () => api.get('/auth/options'),
  });
}

export function usePhoneCountries() {
  return useQuery({
    queryKey: ['phoneCountries'],
    queryFn: async () => (await api.get('/auth/phone-countries')).items,
    staleTime: 'static',
    meta: { persist: false },
  });
}

export function sendWhatsAppCode(body: RequestBody<'/auth/whatsapp/codes'>) {
  return api.post('/auth/whatsapp/codes', { body, ...PROVIDER_REQUEST });
}

export function signInWithWhatsApp(body: RequestBody<'/auth/whatsapp'>) {
  return api.post('/auth/whatsapp', { body });
}

export function signInWithApple(body: RequestBody<'/auth/apple'>) {
  return api.post('/auth/apple', { body, ...PROVIDER_REQUEST });
}

export function exchangeCode(body: RequestBody<'/auth/exchange'>) {
  return api.post('/auth/exchange', { body });
}

export function resendEmailCode(grant: ExchangeGrant) {
  return api.post('/auth/email/codes', { body: grant, ...PROVIDER_REQUEST });
}

/** Returns the new user's session token. */
export async function registerUser(body: RequestBody<'/auth/registrations'>) {
  return (await api.post('/auth/registrations', { body })).token;
}
