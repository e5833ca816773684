import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { HaloIcon } from '@/components/HaloIcon';
import { ListGroup, ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScrollArea } from '@/components/ScrollArea';
import { Text } from '@/components/Text';
import { TopBar } from '@/components/TopBar';
import { useIsCompactScreen } from '@/components/useIsCompactScreen';
import { getMetWordIds } from '@/modules/cards/logic/metWords';
import { useAppData } from '@/state/store';

export function RoundIntro({ onStart }: { onStart: () => void }) {
  const isCompact = useIsCompactScreen();
  const hasMetWords = useAppData((data) => getMetWordIds(data).size > 0);
  return (
    <Screen>
      <TopBar action="close" />
      <ScrollArea contentContainerStyle={styles.content}>
        <View style={styles.header}>
          {!isCompact && <HaloIcon icon="timer" tone="violet" />}
          <Text role="heading" variant="title" isCentered>
            Speed round
          </Text>
          <Text color="secondary" isCentered>
            Match as many Turkish words with their meanings as you can in 60 seconds.
          </Text>
        </View>
        <ListGroup>
          <ListRow
            icon="flash"
            tone="amber"
            title="Every match scores"
            subtitle="1 point and 1 XP"
          />
          <ListRow
            icon="hourglass"
            tone="red"
            title="A miss shows the answer"
            subtitle="The clock keeps running, and misses in a row take longer"
          />
          <ListRow
            icon="albums"
            tone="blue"
            title={hasMetWords ? 'Your words come first' : 'Everyday words'}
            subtitle={hasMetWords ? 'From the cards you’ve studied' : 'Study cards to add more'}
          />
        </ListGroup>
      </ScrollArea>
      <Footer>
        <Button label="Start" tone="violet" onPress={onStart} hasTapGuard />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: 20, padding: 16, paddingTop: 0 },
  header: { alignItems: 'center', gap: 8 },
});
