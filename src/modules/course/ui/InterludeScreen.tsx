import { StyleSheet, View } from 'react-native';

import { Scene } from '@/components/illustrations/Scene';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { Text } from '@/components/Text';

import { ArticleScreen } from './ArticleScreen';
import { useUnitParam } from './useUnitParam';
import { loadUnitTexts } from '../data/content';

export function InterludeScreen() {
  const unit = useUnitParam();
  if (!unit) return <NotFoundScreen />;
  const { interludeTitle, interludeMd } = loadUnitTexts(unit.id);
  const header = (
    <View>
      <View style={styles.picture}>
        <Scene name={unit.scene} />
      </View>
      <Text variant="label" color="amber">
        {unit.level} · Unit {unit.id} · {unit.title}
      </Text>
      <Text role="heading" variant="title">
        {interludeTitle}
      </Text>
    </View>
  );
  return <ArticleScreen title="Interlude" header={header} markdown={interludeMd} />;
}

const styles = StyleSheet.create({
  picture: { marginBottom: 16 },
});
