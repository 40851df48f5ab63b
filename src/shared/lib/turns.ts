import {ignore} from './ignore';

/** Runs each piece of work once the one before it has finished or failed. */
export function createTurns(): <Result>(
  work: () => Result | Promise<Result>,
) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return work => {
    const result = last.then(work);
    last = result.catch(ignore);
    return result;
  };
}
