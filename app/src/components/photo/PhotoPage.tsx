import type { ReactNode } from 'react';
import { ActionButton } from '../common/ActionButton';
import { Page } from '../common/Page';
import { PageHeader } from '../common/PageHeader';

/** The page of every step from photo to saved round. */
export function PhotoPage({ onRetake, children }: { onRetake?: () => void; children: ReactNode }): ReactNode {
  const actions = onRetake && <ActionButton kind="quiet" label="Retake" onPress={onRetake} />;
  return <Page header={<PageHeader title="Scorecard photo" actions={actions} />}>{children}</Page>;
}
