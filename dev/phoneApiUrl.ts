/**
 * On a phone, `localhost` is the phone itself, so the dev API is addressed by the host that serves
 * the bundle. `metroHostUri` is `HOST:PORT`.
 */
export function getPhoneApiUrl(
  apiUrl: string | undefined,
  metroHostUri: string | undefined,
): string | undefined {
  if (!metroHostUri) return apiUrl;
  const { hostname } = new URL(`http://${metroHostUri}`);
  return apiUrl?.replace('//localhost:', `//${hostname}:`);
}
