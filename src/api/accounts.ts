import type { ApiClient } from './client';
import type { Schemas } from './types';

export type CodeRoute = '/auth/sign-up-code' | '/auth/reset-code';

export function requestCode(client: ApiClient, route: CodeRoute, body: Schemas['CodeRequest']) {
  return client.request('post', route, { body });
}

export function createAccount(client: ApiClient, body: Schemas['SignUp']) {
  return client.request('post', '/auth/sign-up', { body });
}

export function createSession(client: ApiClient, body: Schemas['SignIn']) {
  return client.request('post', '/auth/sign-in', { body });
}

export function deleteSession(client: ApiClient) {
  return client.request('post', '/auth/sign-out');
}

export function resetPassword(client: ApiClient, body: Schemas['PasswordReset']) {
  return client.request('post', '/auth/reset-password', { body });
}

export function changePassword(client: ApiClient, body: Schemas['PasswordChange']) {
  return client.request('post', '/me/password', { body });
}

export function fetchCurrentUser(client: ApiClient) {
  return client.request('get', '/me');
}

export function updateCurrentUser(client: ApiClient, body: Schemas['UserUpdate']) {
  return client.request('patch', '/me', { body });
}
