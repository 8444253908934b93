/** Goes there in this tab, since a browser blocks a new one that opens after a request. */
export function openApprovalPage(url: string): Promise<void> {
  window.location.assign(url);
  return Promise.resolve();
}
