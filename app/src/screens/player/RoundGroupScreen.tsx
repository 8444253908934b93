import type { ReactNode } from 'react';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';

export function RoundGroupScreen(): ReactNode {
  return <Page header={<PageHeader title="Players" />} />;
}
