import type { CollectionName } from '@craftsman/domain/records/collections';
import {
  HEARTBEAT_INTERVAL_MS,
  type SyncTransport,
} from '@craftsman/domain/services/sync-transport';

const SILENCE_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS + 10_000;

interface WatcherListener {
  onChange: (collections: CollectionName[]) => void;
  /** The connection was opened or lost, so changes may have been missed. */
  onConnectionChange: () => void;
}

interface ChangeWatcher {
  isConnected(): boolean;
  /** Does nothing while a connection is open or opening. */
  connect(): void;
  disconnect(): void;
}

export function createChangeWatcher(
  transport: SyncTransport,
  listener: WatcherListener,
): ChangeWatcher {
  let closeConnection: (() => void) | undefined;
  let silenceTimeout: ReturnType<typeof setTimeout> | undefined;
  let isConnected = false;

  function setConnected(value: boolean): void {
    if (isConnected === value) return;
    isConnected = value;
    listener.onConnectionChange();
  }

  function disconnect(): void {
    clearTimeout(silenceTimeout);
    closeConnection?.();
    closeConnection = undefined;
    setConnected(false);
  }

  /** A connection that a mobile network has dropped emits no close event. */
  function restartSilenceTimeout(): void {
    clearTimeout(silenceTimeout);
    silenceTimeout = setTimeout(disconnect, SILENCE_TIMEOUT_MS);
  }

  function handleChange(collections: CollectionName[]): void {
    restartSilenceTimeout();
    setConnected(true);
    if (collections.length > 0) listener.onChange(collections);
  }

  return {
    isConnected: () => isConnected,
    connect() {
      if (closeConnection) return;
      restartSilenceTimeout();
      closeConnection = transport.watchChanges({ onChange: handleChange, onClose: disconnect });
    },
    disconnect,
  };
}
