import type { User } from '@parlark/rules/golfer';
import type { Page } from '@playwright/test';

/** Leaves a browser as it would be after the golfer had signed in on it. */
export async function rememberSignIn(
  page: Page,
  origin: string,
  { token, user }: { token: string; user: User },
): Promise<void> {
  const store = (database: string, table: string, entries: Record<string, string>): Promise<unknown> =>
    page.evaluate(
      ({ database, table, entries }) =>
        new Promise((resolve) => {
          const opening = indexedDB.open(database);
          opening.onupgradeneeded = () => opening.result.createObjectStore(table);
          opening.onsuccess = () => {
            const writing = opening.result.transaction(table, 'readwrite');
            for (const [key, value] of Object.entries(entries)) writing.objectStore(table).put(value, key);
            writing.oncomplete = resolve;
          };
        }),
      { database, table, entries },
    );

  await page.goto(`${origin}/health`);
  await store('parlark-vault', 'secrets', { token });
  await store('parlark', 'entries', {
    'v1/session/current': JSON.stringify({ userId: user.id }),
    [`v1/${user.id}/profile/me`]: JSON.stringify(user),
  });
}
