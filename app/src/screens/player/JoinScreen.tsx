import type { Invitation } from '@parlark/contract/groups';
import { CODE_LENGTH, NOT_A_CODE, tidyCode } from '@parlark/rules/group/inviteCode';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { FormField } from '../../components/common/FormField';
import { HeroPanel } from '../../components/common/HeroPanel';
import { Loaded, type Loadable } from '../../components/common/Loaded';
import { Logo } from '../../components/common/Logo';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { Fill, Row } from '../../components/common/Row';
import { StateMessage, type StateMessageProps } from '../../components/common/StateMessage';
import { SubmitButton } from '../../components/common/SubmitButton';
import { JoinForm } from '../../components/group/JoinForm';
import { useAccount, useSession } from '../../contexts/appContexts';
import { useServer } from '../../hooks/useServer';
import { useSubmit } from '../../hooks/useSubmit';
import { go } from '../../navigation/go';
import { isFinalRefusal } from '../../services/api/errors';
import { formatDay } from '../../utils/dates';

/** A pasted link holds its code last. */
const codeIn = (typed: string): string => tidyCode(typed.split('/').at(-1) ?? '');

function CodeEntry(): ReactNode {
  const { api } = useAccount();
  const form = useForm({ defaultValues: { code: '' } });
  const find = useSubmit(form, async (typed) => {
    const params = { code: codeIn(typed.code) };
    await api('GET /invites/:code/choices', { params });
    go.replace('Join', params);
  });
  return (
    <>
      <AppText type="detail" tone="onSurfaceVariant">
        Whoever started the round finds its code under Leaderboard, then Invite to this round.
      </AppText>
      <FormField
        control={form.control}
        name="code"
        label="Invite code"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        rules={{ validate: (typed) => codeIn(typed).length === CODE_LENGTH || NOT_A_CODE }}
        onSubmitEditing={find.submit}
      />
      <SubmitButton label="Find the round" of={find} />
    </>
  );
}

interface InvitedProps<Data> {
  from: Loadable<Data>;
  ifRefused?: StateMessageProps['action'];
  children: (data: Data) => ReactNode;
}

function Invited<Data extends Invitation>({ from, ifRefused, children }: InvitedProps<Data>): ReactNode {
  if (isFinalRefusal(from.error)) {
    return <StateMessage icon="link-variant" title={from.error.fields.code ?? from.error.message} action={ifRefused} />;
  }
  return (
    <Loaded from={from}>
      {(data) => (
        <>
          <HeroPanel>
            <Row>
              <Fill>
                <AppText tone="onHeader">{data.hostName} invites you to play</AppText>
                <AppText type="pageTitle" tone="onHeader">
                  {data.courseName}
                </AppText>
                <AppText tone="onHeaderAccent">{formatDay(data.date)}</AppText>
              </Fill>
              <Logo size={72} />
            </Row>
          </HeroPanel>
          {children(data)}
        </>
      )}
    </Loaded>
  );
}

function WaysIn(): ReactNode {
  return (
    <>
      <AppText tone="onSurfaceVariant">
        Keep your own score, see your yardages and follow the leaderboard live. It is free, and there is nothing to
        install.
      </AppText>
      <ActionButton label="Create an account" onPress={() => go.to('SignUp')} />
      <ActionButton kind="outlined" label="Sign in" onPress={() => go.to('SignIn')} />
    </>
  );
}

function AsVisitor({ code }: { code: string }): ReactNode {
  const { publicApi } = useSession();
  const invitation = useQuery({
    queryKey: ['invitation', code],
    queryFn: () => publicApi('GET /invites/:code', { params: { code } }),
  });
  return <Invited from={invitation}>{() => <WaysIn />}</Invited>;
}

function AsGolfer({ code }: { code: string }): ReactNode {
  const choices = useServer('GET /invites/:code/choices', { params: { code } });
  return (
    <Invited from={choices} ifRefused={{ label: 'Enter a code', onPress: () => go.replace('Join') }}>
      {(data) => <JoinForm code={code} choices={data} />}
    </Invited>
  );
}

export function JoinScreen({ code }: { code?: string }): ReactNode {
  const isSignedIn = useStore(useSession().state, ({ status }) => status === 'signedIn');
  return (
    <Page header={<PageHeader title="Join a round" />}>
      {isSignedIn && (code ? <AsGolfer code={code} /> : <CodeEntry />)}
      {!isSignedIn && (code ? <AsVisitor code={code} /> : <WaysIn />)}
    </Page>
  );
}
