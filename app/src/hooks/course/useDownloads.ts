import { useStore } from 'zustand';
import { useAccount } from '../../contexts/appContexts';
import type { Download } from '../../services/storage/downloadStorage';

export function useDownloads(): Download[] {
  return useStore(useAccount().courses.state, ({ downloads }) => downloads);
}

export function useIsDownloaded(courseId: string): boolean {
  return useDownloads().some(({ course }) => course.id === courseId);
}
