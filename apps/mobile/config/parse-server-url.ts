/** Returns the address without a trailing slash, ready for a path to be appended. */
export function parseServerUrl(value = ''): string {
  const url = URL.canParse(value) ? new URL(value) : undefined;
  if (url?.protocol !== 'https:' || url.href !== url.origin + url.pathname) {
    throw new Error(
      'SERVER_URL must be an https:// address with no credentials, query or fragment, such as https://api.example.com',
    );
  }
  return url.href.replace(/\/+$/, '');
}
