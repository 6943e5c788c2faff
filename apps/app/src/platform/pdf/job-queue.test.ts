import { expect, test } from 'vitest';
import { createJobQueue } from './job-queue';

test('jobs run in the order of their submission', async () => {
  const queue = createJobQueue();
  const results = Promise.all([queue.submitJob('first'), queue.submitJob('second')]);
  for (const position of [1, 2]) {
    const jobId = queue.getCurrentJobId();
    await queue.finishJob(jobId, { value: `${await queue.takeJob(jobId)} ${position}` });
  }
  expect(await results).toEqual(['first 1', 'second 2']);
});

test('a finished job is not handed out again', async () => {
  const queue = createJobQueue();
  void queue.submitJob('job');
  await queue.finishJob(queue.getCurrentJobId(), { value: null });
  expect(await queue.takeJob(queue.getCurrentJobId())).toBeNull();
});

test('a job that restarts the web view twice is rejected', async () => {
  const queue = createJobQueue();
  const result = queue.submitJob('job');
  for (let attempt = 0; attempt < 3; attempt++) void queue.takeJob(queue.getCurrentJobId());
  await expect(result).rejects.toThrow('did not finish in 2 attempts');
});
