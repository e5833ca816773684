import { StyleSheet } from 'react-native';

import { GradientPanel } from '@/components/GradientPanel';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { Text } from '@/components/Text';

import { ArticleScreen } from './ArticleScreen';
import { useUnitParam } from './useUnitParam';
import { loadUnitTexts } from '../data/content';

export function GuideScreen() {
  const unit = useUnitParam();
  if (!unit) return <NotFoundScreen />;
  const header = (
    <GradientPanel gradient={unit.level} style={styles.header}>
      <Text variant="label" color="white">
        {unit.level} · Unit {unit.id} · {unit.title}
      </Text>
      <Text role="heading" variant="title" color="white">
        {unit.topic}
      </Text>
    </GradientPanel>
  );
  return (
    <ArticleScreen
      title="Grammar guide"
      header={header}
      markdown={loadUnitTexts(unit.id).grammarMd}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: 4, padding: 20, borderRadius: 24 } });
