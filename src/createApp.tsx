import { ExpoRoot } from 'expo-router';
import type { ComponentType } from 'react';

import { AdaptersContext, type Adapters } from '@/adapters/AdaptersContext';

const routeContext = require.context('./app', true, /\.tsx$/);

export function createApp(adapters: Adapters): ComponentType {
  return function App() {
    return (
      <AdaptersContext value={adapters}>
        <ExpoRoot context={routeContext} />
      </AdaptersContext>
    );
  };
}
