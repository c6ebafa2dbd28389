import type {Task} from 'simulation';

export function runTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}
