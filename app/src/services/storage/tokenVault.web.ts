// Browsers have no keychain. The server's content security policy keeps other people's scripts off the page.
import { createStore, del, get, set } from 'idb-keyval';
import type { TokenVault } from '../types';

const vault = createStore('parlark-vault', 'secrets');

export const tokenVault: TokenVault = {
  read: async () => (await get<string>('token', vault)) ?? null,
  write: (token) => set('token', token, vault),
  clear: () => del('token', vault),
};
