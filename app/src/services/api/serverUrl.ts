export function findServerUrl(): string {
  const url = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!url) throw new Error('Set EXPO_PUBLIC_SERVER_URL to the address of the Parlark server, then build again.');
  return url.replace(/\/$/, '');
}
