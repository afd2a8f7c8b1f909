import { parseApiUrl } from '@/services/api-url';

/** `appOrigin` is the address from which the app was loaded: Expo's server or an exported preview. */
export function resolveApiOrigin(appOrigin: string): string {
  if (process.env.EXPO_PUBLIC_API_URL) return parseApiUrl(process.env.EXPO_PUBLIC_API_URL);

  const port = process.env.EXPO_PUBLIC_API_PORT;
  if (!port) return appOrigin;
  const { protocol, hostname } = new URL(appOrigin);
  return `${protocol}//${hostname}:${port}`;
}
