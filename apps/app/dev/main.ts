import '@expo/metro-runtime';
import '../src/platform/polyfills';
import { findCompany } from '../src/data/company/company';
import { openDeviceStore } from '../src/data/store/open-device-store';
import type { Store } from '../src/data/store/store';
import { startApp } from '../src/start-app';
import { insertSampleFirm } from './sample/sample-firm';
import { localAuthSession } from './stand-ins/local-auth-session';
import { createLocalFileStore } from './stand-ins/local-file-store';
import { localSyncTransport } from './stand-ins/local-sync-transport';

async function openSampleStore(name: string): Promise<Store> {
  const store = await openDeviceStore(name);
  if (!(await findCompany(store))) await insertSampleFirm(store);
  return store;
}

startApp(
  {
    auth: localAuthSession,
    createSyncTransport: () => localSyncTransport,
    createFileStore: createLocalFileStore,
  },
  openSampleStore,
);
