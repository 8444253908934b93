import type { ReactNode } from 'react';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';

export function StatsScreen(): ReactNode {
  return <Page header={<PageHeader title="Stats" />} />;
}
