import { type ChildProcess, fork } from 'node:child_process';

type TaskOutcome<Result> =
  { status: 'completed'; result: Result } | { status: 'failed'; message: string };

function sendTask<Result>(worker: ChildProcess, task: object): Promise<TaskOutcome<Result>> {
  return new Promise((resolve) => {
    const handleExit = (code: number | null, signal: string | null): void =>
      resolve({ status: 'failed', message: `Worker exited with ${signal ?? code}` });
    worker.once('exit', handleExit);
    worker.once('message', (outcome) => {
      worker.off('exit', handleExit);
      resolve(outcome as TaskOutcome<Result>);
    });
    worker.send(task);
  });
}

function hasExited(worker: ChildProcess): boolean {
  return worker.exitCode !== null || worker.signalCode !== null;
}

/**
 * Runs `tasks` in up to `jobCount` processes of the module `workerPath`, which calls `serveTasks`.
 * A worker that exits fails only its current task, and is replaced.
 */
export async function runTasks<Task extends object, Result>(
  workerPath: string,
  tasks: readonly Task[],
  jobCount: number,
  onOutcome: (task: Task, outcome: TaskOutcome<Result>) => void,
): Promise<void> {
  const queue = [...tasks];
  const startWorker = (): ChildProcess => fork(workerPath, { serialization: 'advanced' });
  const drainQueue = async (): Promise<void> => {
    let worker = startWorker();
    try {
      for (let task = queue.shift(); task; task = queue.shift()) {
        if (hasExited(worker)) worker = startWorker();
        onOutcome(task, await sendTask<Result>(worker, task));
      }
    } finally {
      worker.kill();
    }
  };
  await Promise.all(Array.from({ length: Math.min(jobCount, tasks.length) }, drainQueue));
}

export function serveTasks<Task, Result>(handleTask: (task: Task) => Result): void {
  const runTask = (task: Task): TaskOutcome<Result> => {
    try {
      return { status: 'completed', result: handleTask(task) };
    } catch (error) {
      return { status: 'failed', message: error instanceof Error ? error.message : String(error) };
    }
  };
  process.on('message', (task) => process.send?.(runTask(task as Task)));
}
