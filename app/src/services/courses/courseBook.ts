// The server's copies of courses, in memory and on the device. A golfer's unsent changes stay in the outbox.
import type { CourseDetail } from '@parlark/rules/course/types';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createSerially } from '../../utils/serially';
import type { Api } from '../api/client';
import type { AccountStorage } from '../storage/accountStorage';
import { openCourseStorage, type Download } from '../storage/downloadStorage';
import type { Device } from '../sync/device';
import type { Outbox } from '../sync/outbox';

interface CoursesState {
  opened: Record<string, CourseDetail | undefined>;
  /** Latest first. */
  downloads: Download[];
}

export interface CourseBook {
  state: StoreApi<CoursesState>;
  isDownloaded(courseId: string): boolean;
  /** Brings the device's copy, if there is one, into `state`. */
  open(courseId: string): Promise<CourseDetail | undefined>;
  /** Brings the server's copy into `state`, and onto the device if the course is downloaded. */
  refresh(courseId: string): Promise<CourseDetail>;
  /** Puts the copy in `state`, if there is one, on the device. */
  keep(courseId: string): Promise<void>;
  remove(...courseIds: string[]): Promise<void>;
  close(): void;
}

interface BookParts {
  api: Api;
  storage: AccountStorage;
  outbox: Outbox;
  device: Device;
  onError: (error: unknown) => void;
}

export async function openCourseBook({ api, storage, outbox, device, onError }: BookParts): Promise<CourseBook> {
  const stored = openCourseStorage(storage);
  const state = createStore<CoursesState>(() => ({ opened: {}, downloads: [] }));
  const serially = createSerially();
  let changesSent = 0;

  const isDownloaded = (id: string): boolean => state.getState().downloads.some(({ course }) => course.id === id);
  const relist = async (): Promise<void> => state.setState({ downloads: await stored.list() });

  /** An unchanged course keeps its identity, so the hole on screen is not drawn again. */
  function show(detail: CourseDetail | undefined): void {
    if (!detail) return;
    const { id } = detail.course;
    state.setState(({ opened }) => ({ opened: { ...opened, [id]: replaceEqualDeep(opened[id], detail) } }));
  }

  function keep(id: string): Promise<void> {
    return serially(async () => {
      const detail = state.getState().opened[id];
      if (detail) await stored.put(detail, device.now()).finally(relist);
    });
  }

  const remove = (...ids: string[]): Promise<void> => stored.remove(...ids).finally(relist);

  // The latest download is the course being played.
  storage.whenFull(() =>
    remove(
      ...state
        .getState()
        .downloads.slice(1)
        .map(({ course }) => course.id),
    ),
  );

  const stopAdopting = outbox.onSent(async (sent) => {
    if (sent.route !== 'POST /courses' && sent.route !== 'POST /courses/:id/corrections') return;
    changesSent++;
    show(sent.reply);
    // The server has the change, so a full disk must not hold up the scores behind it.
    await keep(sent.reply.course.id).catch(onError);
  });
  const stopListening = stored.onOutsideChange((id) => void stored.get(id).then(show).then(relist).catch(onError));
  await relist();

  return {
    state,
    isDownloaded,
    keep,
    remove,
    async open(id) {
      const detail = state.getState().opened[id] ?? (await stored.get(id));
      if (!state.getState().opened[id]) show(detail);
      return state.getState().opened[id];
    },
    async refresh(id) {
      const before = changesSent;
      const detail = await api('GET /courses/:id', { params: { id } });
      // A change answered in the meantime brought a newer copy than this one.
      if (changesSent === before || !state.getState().opened[id]) show(detail);
      if (isDownloaded(id)) await keep(id);
      return detail;
    },
    close() {
      stopAdopting();
      stopListening();
    },
  };
}
