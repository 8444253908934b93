/** The app's push interface with no device. Tests read `raised`, and `tap` one of them. */
export function createLocalPush(permission = 'granted') {
  const listeners = new Set();
  const raised = [];
  return {
    raised,
    tap: ({ opens }) => listeners.forEach((listener) => listener(opens)),
    permission: async () => permission,
    register: async () => (permission = permission === 'unasked' ? 'granted' : permission),
    async schedule(news) {
      if (permission === 'granted') raised.push(news);
    },
    receive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
