export function useWatchLink(): void {}
