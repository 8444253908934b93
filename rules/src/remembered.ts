/** Keeps each answer for as long as its subject is in use. An edit makes a new object, so none goes stale. */
export function remembered<Subject extends object, Answer extends object | number>(
  work: (subject: Subject) => Answer,
): (subject: Subject) => Answer {
  const answers = new WeakMap<Subject, Answer>();
  return (subject) => {
    let answer = answers.get(subject);
    if (answer === undefined) answers.set(subject, (answer = work(subject)));
    return answer;
  };
}
