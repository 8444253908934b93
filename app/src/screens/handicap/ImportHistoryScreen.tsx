import type { ReactNode } from 'react';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';

export function ImportHistoryScreen(): ReactNode {
  return <Page header={<PageHeader title="Bring your history" />} />;
}
