import { useQuery } from '@tanstack/react-query';
import { apiClient } from './client';
import type { RequestBody, ResponseBody, Schema } from './types';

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
    queryFn: async () => {
      const { data } =
        await apiClient.get<Schema<'SignInOptions'>>('/auth/options');
      return data;
    },
  });
}

export function usePhoneCountries() {
  return useQuery({
    queryKey: ['phoneCountries'],
    queryFn: async () => {
      const { data } = await apiClient.get<
        ResponseBody<'/auth/phone-countries'>
      >('/auth/phone-countries');
      return data.items;
    },
    staleTime: 'static',
    meta: { persist: false },
  });
}

export async function sendWhatsAppCode(
  body: RequestBody<'/auth/whatsapp/codes'>,
) {
  const { data } = await apiClient.post<
    ResponseBody<'/auth/whatsapp/codes', 'post'>
  >('/auth/whatsapp/codes', body, PROVIDER_REQUEST);
  return data;
}

export async function signInWithWhatsApp(body: RequestBody<'/auth/whatsapp'>) {
  const { data } = await apiClient.post<SignInResult>('/auth/whatsapp', body);
  return data;
}

export async function signInWithApple(body: RequestBody<'/auth/apple'>) {
  const { data } = await apiClient.post<SignInResult>(
    '/auth/apple',
    body,
    PROVIDER_REQUEST,
  );
  return data;
}

export async function exchangeCode(body: RequestBody<'/auth/exchange'>) {
  const { data } = await apiClient.post<SignInResult>('/auth/exchange', body);
  return data;
}

export async function resendEmailCode(grant: ExchangeGrant) {
  const { data } = await apiClient.post<
    ResponseBody<'/auth/email/codes', 'post'>
  >('/auth/email/codes', grant, PROVIDER_REQUEST);
  return data;
}

/** Returns the new member's session token. */
export async function registerMember(body: RequestBody<'/auth/registrations'>) {
  const { data } = await apiClient.post<
    ResponseBody<'/auth/registrations', 'post'>
  >('/auth/registrations', body);
  return data.token;
}
