import type { ReactNode } from 'react';
import { ProsePage } from '../../components/account/ProsePage';

const PASSAGES = {
  'What we hold':
    'Your e-mail address and profile; your rounds, shots and games; your friends and messages; the courses and corrections you add; the devices you are signed in on; and the state of your subscription and official handicap link. We never see your payment details.',
  'Your position':
    'Yardages are worked out on your device. Your position reaches us only when you look for courses near you, mark a shot, or add or correct a course. Marked shots are seen by you alone.',
  'Who sees what':
    'Other golfers can find you by name, and see your home course. Your playing partners, and anyone given a round’s link, see the names, handicaps and scores in that round. Friends see your handicap and how you have been playing. Notes are yours alone.',
  'Who else is involved':
    'Apple or Google handles payment. Satellite pictures come from Google, which sees your network address and the part of the map on screen. If you link an official handicap, the scores you post go to that body. Sign-in codes travel through our mail provider.',
  Ads: 'Every free golfer is shown the same sponsors. There is no ad network, no tracking and no analytics, and we sell nothing about you.',
  'Your choices':
    'Under Me you can correct your profile, export everything we hold, or delete your account. Deleting signs you out everywhere at once and erases your data, usually within minutes and always within 30 days. Your strokes stay, without your name, in rounds you played with others, and so do course details that you added.',
};

export function PrivacyScreen(): ReactNode {
  return <ProsePage title="Privacy" passages={PASSAGES} />;
}
