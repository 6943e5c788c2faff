import type { Document } from '@craftsman/domain/records/document';
import { router } from 'expo-router';
import type { Store } from '../../data/store/store';
import { useCommand } from '../common/use-command';
import { getDocumentHref } from './document-href';

type DeriveCommand = (store: Store, sourceId: string) => Promise<Document>;

/** Returns a function that runs a command on `sourceId` and opens the resulting document. */
export function useOpenDerivedDocument(
  sourceId: string,
): (command: DeriveCommand) => Promise<void> {
  const runCommand = useCommand();
  return async (command) => {
    const result = await runCommand(command, sourceId);
    if (result.ok) router.push(getDocumentHref(result.value));
  };
}
