import type { ReactNode } from 'react';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';

export function OfficialLinkScreen(): ReactNode {
  return <Page header={<PageHeader title="Official handicap" />} />;
}
