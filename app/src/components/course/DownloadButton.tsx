import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../contexts/appContexts';
import { useIsDownloaded } from '../../hooks/course/useDownloads';
import { useAction } from '../../hooks/useAction';
import { go } from '../../navigation/go';
import { loadCourse } from '../../services/courses/courseActions';
import { ActionButton } from '../common/ActionButton';

export function DownloadButton({ courseId }: { courseId: string }): ReactNode {
  const account = useAccount();
  const isUnsent = useStore(account.outbox.queue, ({ writes }) => writes.some(({ creates }) => creates === courseId));
  const isOnDevice = useIsDownloaded(courseId) || isUnsent;
  const download = useAction(() => loadCourse(account, courseId, true));

  if (isOnDevice && !download.isPending) {
    return <ActionButton kind="tonal" icon="check" label="Downloaded" onPress={() => go.to('Downloads')} />;
  }
  const label = download.isPending ? 'Downloading…' : 'Download for offline';
  return (
    <ActionButton kind="outlined" icon="download" label={label} busy={download.isPending} onPress={download.mutate} />
  );
}
