export type Serially = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Runs jobs one after another in the order given. One that fails does not stop the rest. */
export function createSerially(): Serially {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job, job);
    last = result;
    return result;
  };
}
