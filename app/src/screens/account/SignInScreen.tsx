import type { ReactNode } from 'react';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';

export function SignInScreen(): ReactNode {
  return <Page header={<PageHeader title="Sign in" />} />;
}
