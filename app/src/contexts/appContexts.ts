import type { Account } from '../services/session/account';
import type { Session } from '../services/session/session';
import type { AppServices } from '../services/types';
import { requiredContext } from './requiredContext';

export const [ServicesContext, useServices] = requiredContext<AppServices>('set of services');
export const [SessionContext, useSession] = requiredContext<Session>('session');
export const [AccountContext, useAccount] = requiredContext<Account>('signed-in account');
