const HTTP_ORIGIN = /^(https?:\/\/[^\s/?#]+)\/*$/i;

/** Validates the value of `EXPO_PUBLIC_API_URL` and returns it without a trailing slash. */
export function parseApiUrl(value: string | undefined): string {
  const origin = HTTP_ORIGIN.exec(value?.trim() ?? '')?.[1];
  if (!origin) {
    throw new Error(
      `EXPO_PUBLIC_API_URL=${value ?? '(unset)'} is not an http(s) origin. ` +
        'Set it at build time, without a path, for example to https://minutebook.example.com.',
    );
  }
  return origin;
}
