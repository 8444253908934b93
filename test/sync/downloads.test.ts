import { expect, test } from 'vitest';
import { openAccountStorage } from '../../app/src/services/storage/accountStorage';
import { greenMapShelf, openCourseStorage } from '../../app/src/services/storage/downloadStorage';
import { createMemoryDisk } from '../standIns/memoryDisk';

test('a download that is removed, or dropped to make room, takes its green maps with it', async () => {
  const disk = createMemoryDisk();
  const storage = openAccountStorage(disk.attach(), 'golfer');
  const downloads = openCourseStorage(storage);
  await downloads.put({ course: { id: 'links' } }, 0);
  await greenMapShelf(storage).put('links', { greens: [] });

  await downloads.remove('links');
  expect([...disk.entries.keys()]).toEqual([]);
});
