/**
 * Converts EXPO_PUBLIC_API_URL to the `baseUrl` of a production client: undefined when it is unset,
 * otherwise without a trailing slash. Throws unless it is HTTPS.
 */
export function parseBaseUrl(address: string | undefined): string | undefined {
  if (!address) {
    return undefined;
  }
  const url = new URL(address);
  if (url.protocol !== 'https:') {
    throw new RangeError(`EXPO_PUBLIC_API_URL must be an https: URL, received ${address}`);
  }
  return url.href.replace(/\/$/, '');
}
