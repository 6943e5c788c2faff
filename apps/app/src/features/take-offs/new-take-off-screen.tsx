import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from '../../data/store/store-context';
import { useRecord } from '../../data/store/use-record';
import { createTakeOff } from '../../data/take-offs/take-offs';
import { goBack } from '../../ui/navigation/go-back';
import { NotFoundScreen } from '../common/not-found-screen';
import { useCommand } from '../common/use-command';

/** Creates a take-off, and replaces itself with the editor. */
export function NewTakeOffScreen(): ReactNode {
  const project = useRecord('projects', useLocalSearchParams<{ projectId?: string }>().projectId);
  const projectId = project?.id;
  const runCommand = useCommand();
  // With a fixed id, a repeated effect creates no second record.
  const [id] = useState(useStore().createId);

  useEffect(() => {
    if (projectId === undefined) return;
    void runCommand(createTakeOff, projectId, id).then(({ ok }) =>
      ok ? router.replace(`/take-offs/${id}`) : goBack(`/projects/${projectId}`),
    );
  }, [runCommand, projectId, id]);

  return project === null && <NotFoundScreen />;
}
