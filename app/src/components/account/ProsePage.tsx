import type { ReactNode } from 'react';
import { AppText } from '../common/AppText';
import { Page } from '../common/Page';
import { PageHeader } from '../common/PageHeader';
import { Section } from '../common/Section';

const SUPPORT_EMAIL = process.env.EXPO_PUBLIC_SUPPORT_EMAIL;

/** `passages` are paragraphs by their headings. */
export function ProsePage({
  title,
  passages,
  children,
}: {
  title: string;
  passages?: Record<string, string>;
  children?: ReactNode;
}): ReactNode {
  const contact = SUPPORT_EMAIL ? { Questions: `Write to ${SUPPORT_EMAIL}.` } : {};
  return (
    <Page header={<PageHeader title={title} />}>
      {children}
      {Object.entries({ ...passages, ...contact }).map(([heading, text]) => (
        <Section key={heading} title={heading}>
          <AppText selectable tone="onSurfaceVariant">
            {text}
          </AppText>
        </Section>
      ))}
    </Page>
  );
}
