import type { HistoryQuestion } from '@parlark/contract/history';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { Loaded, Spinner } from '../../components/common/Loaded';
import { MenuRow } from '../../components/common/MenuRow';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { Panel } from '../../components/common/Panel';
import { Section } from '../../components/common/Section';
import { useMainAction } from '../../components/footer/mainAction';
import { ImportPreview } from '../../components/history/ImportPreview';
import { Sources } from '../../components/history/Sources';
import { useHistoryImport, type HistoryImport } from '../../hooks/pastRound/useHistoryImport';

function Asked({ field, prompt, options, answer }: HistoryQuestion & Pick<HistoryImport, 'answer'>): ReactNode {
  return (
    <Section title={prompt}>
      <AppText type="detail" tone="onSurfaceVariant">
        {field === 'player'
          ? 'Only your own rounds are brought in.'
          : 'The file’s other dates will be read the same way.'}
      </AppText>
      <Panel flush>
        {options.map(({ value, label }) => (
          <MenuRow key={value} title={label} onPress={() => answer({ [field]: value })} />
        ))}
      </Panel>
    </Section>
  );
}

function Steps({ pick, problem, preview, answer, choose }: HistoryImport): ReactNode {
  if (preview) {
    return (
      <>
        <Loaded from={preview}>
          {(reply) =>
            'question' in reply ? (
              <Asked {...reply.question} answer={answer} />
            ) : (
              <ImportPreview summary={reply} onChoose={choose} />
            )
          }
        </Loaded>
        <ActionButton kind="quiet" label="Choose another file" onPress={pick} />
      </>
    );
  }
  return (
    <>
      <AppText type="detail" tone="onSurfaceVariant">
        Bring your rounds from another app, and your estimate and stats carry on from there. You check everything before
        it is saved.
      </AppText>
      {problem && (
        <Panel tone="errorContainer">
          <AppText role="alert" type="detail" tone="onErrorContainer">
            {problem}
          </AppText>
        </Panel>
      )}
      <ActionButton icon="file-document-outline" label="Choose a file" onPress={pick} />
      <Sources />
    </>
  );
}

export function ImportHistoryScreen(): ReactNode {
  const history = useHistoryImport();
  const reply = history.preview?.data;
  useMainAction(
    reply && 'added' in reply && reply.added + reply.rerated > 0
      ? { label: 'Import', icon: 'check', onPress: () => history.isBusy || history.save() }
      : { label: 'Choose file', icon: 'upload', onPress: () => history.pick() },
  );
  return (
    <Page header={<PageHeader title="Bring your history" />}>
      {history.isBusy ? <Spinner /> : <Steps {...history} />}
    </Page>
  );
}
