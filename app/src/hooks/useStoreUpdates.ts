export function useStoreUpdates(): void {}
