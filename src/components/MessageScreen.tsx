import { Button } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Footer } from './Footer';
import { Screen } from './Screen';
import { TopBar } from './TopBar';

interface MessageScreenProps extends EmptyStateProps {
  actionLabel: string;
  onAction: () => void;
}

/** A whole screen for an empty, locked or missing destination, with one way forward. */
export function MessageScreen({ actionLabel, onAction, ...emptyState }: MessageScreenProps) {
  return (
    <Screen>
      <TopBar action="close" />
      <EmptyState {...emptyState} />
      <Footer>
        <Button label={actionLabel} onPress={onAction} hasTapGuard />
      </Footer>
    </Screen>
  );
}
