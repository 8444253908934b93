import { localDate } from '@parlark/rules/calendar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { askToConfirm, notify } from '../../components/common/feedback';
import { IconAction } from '../../components/common/IconAction';
import { ListPage } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { Panel } from '../../components/common/Panel';
import { Row } from '../../components/common/Row';
import type { StateMessageProps } from '../../components/common/StateMessage';
import { Tap } from '../../components/common/Tap';
import { useAccount } from '../../contexts/appContexts';
import { useDownloads } from '../../hooks/course/useDownloads';
import { useAction } from '../../hooks/useAction';
import { go } from '../../navigation/go';
import { downloadCourse } from '../../services/courses/courseActions';
import type { Download } from '../../services/storage/downloadStorage';
import { SPACE } from '../../theme/theme';
import { formatDay } from '../../utils/dates';

const NO_DOWNLOADS: StateMessageProps = {
  icon: 'download',
  title: 'No courses downloaded',
  detail: 'A downloaded course gives yardages with no signal. Starting a round downloads its course.',
  action: { label: 'Find a course', onPress: () => go.fromHome('CourseSearch') },
};

function DownloadRow({ course: { id, name }, savedAt, size }: Download): ReactNode {
  const account = useAccount();
  const refresh = useAction(async () => {
    await downloadCourse(account, id);
    notify(`${name} is up to date.`);
  });
  const remove = useAction(async () => {
    const message = 'You’ll need a signal to get it again. Your rounds there are kept.';
    if (await askToConfirm({ title: `Remove ${name}?`, message, confirmLabel: 'Remove', danger: true })) {
      await account.courses.remove(id);
    }
  });

  return (
    <Panel flush>
      <Row gap={0} style={styles.row}>
        <Tap onPress={() => go.to('Course', { courseId: id })} style={styles.course}>
          <AppText type="title">{name}</AppText>
          <AppText type="detail" tone="onSurfaceVariant">
            {refresh.isPending
              ? 'Refreshing…'
              : `Saved ${formatDay(localDate(savedAt, null))} · ${Math.ceil(size / 1000)} kB`}
          </AppText>
        </Tap>
        <IconAction
          icon="refresh"
          label={`Refresh ${name}`}
          disabled={refresh.isPending}
          onPress={() => refresh.mutate()}
        />
        <IconAction
          icon="delete-outline"
          label={`Remove ${name}`}
          tone="error"
          disabled={refresh.isPending}
          onPress={() => remove.mutate()}
        />
      </Row>
    </Panel>
  );
}

export function DownloadsScreen(): ReactNode {
  const byName = [...useDownloads()].sort((a, b) => a.course.name.localeCompare(b.course.name));
  return (
    <ListPage
      header={<PageHeader title="Downloads" />}
      from={{ data: byName, error: null, refetch: () => {} }}
      keyOf={({ course }) => course.id}
      renderItem={(download) => <DownloadRow {...download} />}
      empty={NO_DOWNLOADS}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: SPACE.xs },
  course: { flex: 1, paddingLeft: SPACE.lg, paddingVertical: SPACE.md },
});
