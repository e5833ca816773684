import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Footer } from '@/components/Footer';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListRow';
import { RichText } from '@/components/RichText';
import { Screen } from '@/components/Screen';
import { ScrollArea } from '@/components/ScrollArea';
import { SpeakButton } from '@/components/SpeakButton';
import { Text } from '@/components/Text';
import { TopBar } from '@/components/TopBar';
import { loadLesson } from '@/modules/course/data/content';
import { getLesson } from '@/modules/course/data/outline';
import { describeLessonPosition } from '@/modules/course/logic/labels';

/** The lesson's tip and new words. Start is always in reach, so both can be skipped. */
export function LessonIntro({ lessonId, onStart }: { lessonId: number; onStart: () => void }) {
  const outline = getLesson(lessonId);
  const { title, tipText, newWords } = loadLesson(outline);
  return (
    <Screen>
      <TopBar action="close" />
      <ScrollArea contentContainerStyle={styles.content}>
        <View>
          <Text variant="label" color="green">
            {describeLessonPosition(outline)}
          </Text>
          <Text role="heading" variant="title">
            {title}
          </Text>
        </View>
        <Card tone="blue" style={styles.tip}>
          <View style={styles.tipTitle}>
            <Icon name="bulb" size={18} color="blue" />
            <Text variant="label" color="blue">
              Tip
            </Text>
          </View>
          <RichText>{tipText}</RichText>
          <Button
            variant="link"
            tone="blue"
            icon="book"
            label="Open the grammar guide"
            onPress={() => router.navigate(`/guide/${outline.unitId}`)}
            style={styles.guideLink}
          />
        </Card>
        <Text role="heading" variant="heading">
          New words
        </Text>
        <ListGroup>
          {newWords.map((word) => (
            <View key={word.tr} style={styles.word}>
              <View style={styles.wordText}>
                <Text variant="strong" language="tr" style={styles.turkish}>
                  {word.tr}
                </Text>
                <Text color="secondary">{word.en}</Text>
              </View>
              <SpeakButton text={word.tr} />
            </View>
          ))}
        </ListGroup>
      </ScrollArea>
      <Footer>
        <Button label="Start" onPress={onStart} hasTapGuard />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: 20, paddingBottom: 20 },
  tip: { gap: 4, paddingBottom: 2 },
  tipTitle: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  guideLink: { alignSelf: 'flex-start' },
  word: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 6 },
  wordText: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  turkish: { fontSize: 18, lineHeight: 24 },
});
