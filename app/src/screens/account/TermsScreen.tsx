import type { ReactNode } from 'react';
import { ProsePage } from '../../components/account/ProsePage';

const PASSAGES = {
  'Your account':
    'Use an e-mail address of your own, and keep your password and codes to yourself. Your rounds belong to you. Course details that you add or correct may be shown to every golfer.',
  'Playing together':
    'Treat others as you would on the course. Abuse, spam and impersonation are not tolerated, and can cost you your account. You can block or report anyone.',
  'Distances and handicaps':
    'Yardages depend on GPS and on maps drawn by volunteers, so trust your eyes first. Check that your competition allows distance devices, green maps and club advice. The handicap estimate is not an official index.',
  'Side games':
    'Parlark only keeps count. It holds and moves no money, and it is up to you to play for stakes only where that is lawful.',
  'Parlark Pro':
    'Pro is a yearly subscription, billed by the store you bought it in. It renews unless you cancel there at least a day before it ends, and refunds follow that store’s rules. When Pro ends, you can still read everything you made with it.',
  'The service':
    'Parlark is offered as it is, and may change or be unavailable at times. Nothing here takes away rights that the law gives you.',
};

export function TermsScreen(): ReactNode {
  return <ProsePage title="Terms" passages={PASSAGES} />;
}
