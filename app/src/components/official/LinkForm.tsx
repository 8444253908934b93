import { PLATFORMS, memberIdProblem } from '@parlark/rules/official/platforms';
import { HANDICAP_SYSTEMS, type HandicapLink, type HandicapSystem } from '@parlark/rules/official/types';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { useAccount } from '../../contexts/appContexts';
import { useOfficialLink } from '../../hooks/handicap/useOfficialLink';
import { useSubmit } from '../../hooks/useSubmit';
import { openApprovalPage } from '../../services/official/openApprovalPage';
import { FormField } from '../common/FormField';
import { MenuRow } from '../common/MenuRow';
import { NoticePanel } from '../common/NoticePanel';
import { OptionList } from '../common/OptionList';
import { Panel } from '../common/Panel';
import { SubmitButton } from '../common/SubmitButton';

const APPROVAL_STEP: Record<HandicapSystem, string> = {
  national: 'GHIN will e-mail you to ask whether Parlark may see your index and post your scores.',
  international: 'You will sign in on GolfBox’s own page and then come back here.',
};

const OPTIONS = HANDICAP_SYSTEMS.map((id) => ({ id, title: PLATFORMS[id].name, detail: PLATFORMS[id].serves }));

export function LinkForm({ last, available }: { last: HandicapLink | null; available: HandicapSystem[] }): ReactNode {
  const { api } = useAccount();
  const { refetch } = useOfficialLink();
  const [system, setSystem] = useState(last?.system ?? available[0] ?? 'national');
  const form = useForm({ defaultValues: { memberId: last?.memberId ?? '' } });
  const { name, memberId } = PLATFORMS[system];

  const submission = useSubmit(form, async (typed) => {
    const returnTo = Platform.OS === 'web' ? 'web' : 'app';
    const { link } = await api('PUT /official/link', { body: { ...typed, system, returnTo } }, { timeoutMs: 60_000 });
    await refetch();
    if (link?.approvalUrl) await openApprovalPage(link.approvalUrl);
  });

  return (
    <>
      <Panel flush>
        <OptionList
          label="Platform"
          options={OPTIONS}
          chosenId={system}
          onChoose={(id) => setSystem(id as HandicapSystem)}
        />
      </Panel>
      {available.includes(system) ? (
        <>
          <FormField
            control={form.control}
            name="memberId"
            label={memberId.label}
            hint={APPROVAL_STEP[system]}
            keyboardType={memberId.example.includes('-') ? 'numbers-and-punctuation' : 'number-pad'}
            rules={{ validate: (typed) => memberIdProblem(system, typed) ?? true }}
            onSubmitEditing={submission.submit}
          />
          <SubmitButton label={`Link ${name}`} of={submission} />
          <MenuRow
            icon="shield-lock-outline"
            title="No password needed"
            detail={`Parlark never sees your ${name} password.`}
          />
        </>
      ) : (
        <NoticePanel>{name} is not available in Parlark yet. Your handicap estimate works without it.</NoticePanel>
      )}
    </>
  );
}
