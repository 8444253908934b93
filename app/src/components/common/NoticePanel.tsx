import type { ComponentProps, ReactNode } from 'react';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Panel } from './Panel';

interface Props {
  children: ReactNode;
  action?: ComponentProps<typeof ActionButton> | false;
}

/** A sentence or two that wants attention, with the one thing to do about it. */
export function NoticePanel({ children, action }: Props): ReactNode {
  return (
    <Panel tone="notice">
      <AppText type="detail" tone="onNotice">
        {children}
      </AppText>
      {action && <ActionButton kind="outlined" {...action} />}
    </Panel>
  );
}
