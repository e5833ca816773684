import type { ErrorBoundaryProps } from 'expo-router';

import { Button } from '@/components/Button';
import { SystemThemeProvider } from '@/components/SystemThemeProvider';

import { ProblemView } from './ProblemView';

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <SystemThemeProvider>
      <ProblemView
        title="Something went wrong"
        message="This screen couldn’t be shown. Your saved progress is safe."
        actions={<Button label="Try again" onPress={() => void retry()} />}
      />
    </SystemThemeProvider>
  );
}
