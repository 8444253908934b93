import { PLATFORMS } from '@parlark/rules/official/platforms';
import type { HandicapLink } from '@parlark/rules/official/types';
import { formatMoment } from '../../utils/clockTime';
import type { IconName } from '../common/Icon';

export interface Status {
  icon: IconName;
  title: string;
  detail: string;
}

export function describeLink({ system, status, memberId, lastSyncAt, problem, approvalUrl }: HandicapLink): Status {
  const { name } = PLATFORMS[system];
  switch (status) {
    case 'linked': {
      const synced = lastSyncAt === null ? '' : `Synced ${formatMoment(lastSyncAt)}`;
      const title = `Linked to ${name} ${memberId}`;
      return problem
        ? { icon: 'sync', title, detail: `${problem} ${synced}` }
        : { icon: 'check-circle', title, detail: synced };
    }
    case 'pending': {
      const step = approvalUrl ? `Sign in on ${name}’s own page` : `Open the e-mail from ${name}`;
      return { icon: 'clock-outline', title: `${name} link pending`, detail: `${step} and approve Parlark.` };
    }
    case 'failed':
      return {
        icon: 'alert-circle-outline',
        title: `${name} link failed`,
        detail: problem ?? `${name} did not answer.`,
      };
    case 'revoked':
      return {
        icon: 'link-variant-off',
        title: `${name} link revoked`,
        detail: problem ?? 'Scores stay in Parlark only.',
      };
  }
}
