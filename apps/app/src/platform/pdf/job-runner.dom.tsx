'use dom';

// Workers do not load from file://, so pdf.js runs its worker code in this thread.
import '../viewer/pdfjs.worker';
import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent } from 'react';
import { readChunks, type ReadChunk } from './bridge-chunks';
import type { JobQueue } from './job-queue';
import { runJob, type HostJob } from './run-job.dom';

interface JobRunnerProps extends Pick<JobQueue<HostJob>, 'takeJob' | 'finishJob'> {
  jobId: number;
  readChunk: ReadChunk;
  dom: DOMProps;
}

export default function JobRunner({ jobId, takeJob, finishJob, readChunk }: JobRunnerProps): null {
  const processJob = useEffectEvent(async (id: number) => {
    try {
      const job = await takeJob(id);
      if (job)
        await finishJob(id, { value: await runJob(job, (key) => readChunks(readChunk, key)) });
    } catch (error) {
      await finishJob(id, { error: String(error) });
    }
  });

  useEffect(() => void processJob(jobId), [jobId]);
  return null;
}
