/** The server that serves the web app is its API too. */
export function findServerUrl(): string {
  return window.location.origin;
}
