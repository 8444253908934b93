import { countOf } from '@parlark/rules/format';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { askToConfirm, notify } from '../../components/common/feedback';
import { MenuRow } from '../../components/common/MenuRow';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { Panel } from '../../components/common/Panel';
import { Row } from '../../components/common/Row';
import { Section } from '../../components/common/Section';
import { StateMessage } from '../../components/common/StateMessage';
import { useAccount } from '../../contexts/appContexts';
import { useAction } from '../../hooks/useAction';
import { heldBack, type QueuedWrite } from '../../services/sync/writes';

const WAITING_SHOWN = 20;

function RefusedChange({ write, held }: { write: QueuedWrite; held: number }): ReactNode {
  const { outbox } = useAccount();
  const retry = useAction(() => outbox.retry(write));
  const discard = useAction(async () => {
    const message = `${write.label} will be lost${held > 0 ? `, with ${countOf(held, 'change')} made after it` : ''}.`;
    const question = { title: 'Discard this change?', message, confirmLabel: 'Discard', danger: true };
    if (await askToConfirm(question)) await outbox.discard(write.key);
  });
  return (
    <Panel>
      <AppText type="title">{write.label}</AppText>
      <AppText type="detail" tone="error">
        {write.refusal?.message}
      </AppText>
      {held > 0 && <AppText type="detail">{countOf(held, 'later change waits', 'later changes wait')} for it.</AppText>}
      <Row wrap>
        <ActionButton kind="tonal" label="Try again" busy={retry.isPending} onPress={retry.mutate} />
        <ActionButton kind="danger" label="Discard" onPress={discard.mutate} />
      </Row>
    </Panel>
  );
}

export function UnsentScreen(): ReactNode {
  const { outbox } = useAccount();
  const { writes, damaged } = useStore(outbox.queue);
  const refused = writes.filter(({ refusal }) => refusal);
  const waiting = writes.filter(({ refusal }) => !refusal);
  const dismissDamaged = useAction(() => Promise.all(damaged.map(outbox.discard)));
  const send = useAction(async () => {
    await outbox.flush();
    if (outbox.status.getState().isStalled) notify('Still no connection. Everything is safe on this device.');
  });

  return (
    <Page header={<PageHeader title="Unsent changes" />}>
      {writes.length + damaged.length === 0 && (
        <StateMessage
          icon="cloud-check-outline"
          title="Everything is sent"
          detail="Nothing is waiting on this device."
        />
      )}
      {damaged.length > 0 && (
        <Panel>
          <AppText type="title">{countOf(damaged.length, 'change')} can no longer be read</AppText>
          <AppText type="detail">
            This device’s storage was damaged. Check your latest card for a missing score.
          </AppText>
          <ActionButton kind="tonal" label="Dismiss" onPress={dismissDamaged.mutate} />
        </Panel>
      )}
      {refused.map((write) => (
        <RefusedChange key={write.key} write={write} held={heldBack(writes, [write]).length} />
      ))}
      {waiting.length > 0 && (
        <Section
          title={`${waiting.length} waiting`}
          action={<ActionButton kind="tonal" label="Send now" busy={send.isPending} onPress={send.mutate} />}
        >
          <Panel flush>
            {waiting.slice(0, WAITING_SHOWN).map(({ key, label }) => (
              <MenuRow key={key} icon="cloud-upload-outline" title={label} />
            ))}
            {waiting.length > WAITING_SHOWN && (
              <MenuRow icon="dots-horizontal" title={`${waiting.length - WAITING_SHOWN} more`} />
            )}
          </Panel>
        </Section>
      )}
    </Page>
  );
}
