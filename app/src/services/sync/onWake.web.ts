export function onWake(listener: () => void): () => void {
  const listening = new AbortController();
  const onVisibilityChange = (): void => {
    if (!document.hidden) listener();
  };
  window.addEventListener('online', () => listener(), { signal: listening.signal });
  document.addEventListener('visibilitychange', onVisibilityChange, { signal: listening.signal });
  return () => listening.abort();
}
