import { useEffect, useState, type ReactNode } from 'react';
import { openDeviceStore } from '../../data/store/open-device-store';
import type { Store } from '../../data/store/store';
import { StoreContext } from '../../data/store/store-context';

export const LOCAL_STORE_NAME = 'craftsman';

export function StoreProvider({ children }: { children: ReactNode }): ReactNode {
  const [state, setState] = useState<{ store?: Store; error?: Error }>({});

  useEffect(() => {
    const storePromise = openDeviceStore(LOCAL_STORE_NAME);
    storePromise.then(
      (store) => setState({ store }),
      (cause) => setState({ error: new Error('Opening the device store failed', { cause }) }),
    );
    return () => void storePromise.then((store) => store.close());
  }, []);

  if (state.error) throw state.error;
  return state.store && <StoreContext value={state.store}>{children}</StoreContext>;
}
