import './platform/polyfills';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

function App(): ReactNode {
  return <ExpoRoot context={require.context('./app')} />;
}

export function startApp(): void {
  registerRootComponent(App);
}
