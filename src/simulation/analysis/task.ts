/** Long work that yields its progress, from 0 to 1, about once a millisecond. */
export type Task<Result> = Generator<number, Result, void>;

/** Runs `task` as the part of a larger task from progress `start` to `end`. */
export function* runSubtask<Result>(
  task: Task<Result>,
  start: number,
  end: number,
): Task<Result> {
  let step = task.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = task.next();
  }
  return step.value;
}
