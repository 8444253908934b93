import type { ReactNode } from 'react';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';

export function TeeEditorScreen(): ReactNode {
  return <Page header={<PageHeader title="Tee" />} />;
}
