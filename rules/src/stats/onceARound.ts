import type { PlayedRound } from '../round/played';

/** Remembers an answer for as long as its round is in use. An edit makes a new round object, so none goes stale. */
export function onceARound<Answer extends object | number>(
  work: (round: PlayedRound) => Answer,
): (round: PlayedRound) => Answer {
  const answers = new WeakMap<PlayedRound, Answer>();
  return (round) => {
    let answer = answers.get(round);
    if (answer === undefined) answers.set(round, (answer = work(round)));
    return answer;
  };
}
