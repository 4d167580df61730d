import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runTasks } from './workerPool';

/** Answers a task with its id, and exits on the id "crash". */
const WORKER_SOURCE = `
  process.on('message', ({ id }) => {
    if (id === 'crash') process.exit(3);
    process.send({ status: 'completed', result: id });
  });`;

let directory: string;
let workerPath: string;

beforeAll(() => {
  directory = mkdtempSync(join(tmpdir(), 'duskwell-worker-'));
  workerPath = join(directory, 'worker.cjs');
  writeFileSync(workerPath, WORKER_SOURCE);
});

afterAll(() => rmSync(directory, { recursive: true }));

async function collectOutcomes(ids: string[], jobCount: number): Promise<Record<string, unknown>> {
  const outcomes: Record<string, unknown> = {};
  const tasks = ids.map((id) => ({ id }));
  await runTasks(workerPath, tasks, jobCount, ({ id }, outcome) => {
    outcomes[id] = outcome;
  });
  return outcomes;
}

test('each task gets its own result when there are more tasks than workers', async () => {
  expect(await collectOutcomes(['first', 'second', 'third'], 2)).toEqual({
    first: { status: 'completed', result: 'first' },
    second: { status: 'completed', result: 'second' },
    third: { status: 'completed', result: 'third' },
  });
});

test('a task whose worker exits fails with the exit code', async () => {
  expect(await collectOutcomes(['crash'], 1)).toEqual({
    crash: { status: 'failed', message: 'Worker exited with 3' },
  });
});

test('the tasks after a worker exit still complete', async () => {
  expect(await collectOutcomes(['crash', 'next'], 1)).toMatchObject({
    next: { status: 'completed' },
  });
});
