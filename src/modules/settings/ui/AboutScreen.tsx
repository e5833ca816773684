import { StyleSheet } from 'react-native';

import { GradientPanel } from '@/components/GradientPanel';
import { ListGroup, ListRow } from '@/components/ListRow';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import type { Tone } from '@/lib/theme';

import { Section } from './Section';
import { SectionScreen } from './SectionScreen';
import { APP_VERSION, CREDIT_ITEMS, PRIVACY_ITEMS, type AboutItem } from '../data/about';

function ItemList({ items, tone }: { items: AboutItem[]; tone: Tone }) {
  return (
    <ListGroup>
      {items.map(({ icon, title, text }) => (
        <ListRow key={title} icon={icon} tone={tone} title={title} subtitle={text} />
      ))}
    </ListGroup>
  );
}

export function AboutScreen() {
  return (
    <SectionScreen title="About">
      <GradientPanel style={styles.panel}>
        <Logo size={72} />
        <Text variant="title" color="white" language="tr">
          Adım
        </Text>
        <Text color="white" isCentered>
          Turkish, one step at a time
        </Text>
        <Text variant="label" color="white">
          Version {APP_VERSION}
        </Text>
      </GradientPanel>
      <Section title="Privacy">
        <ItemList items={PRIVACY_ITEMS} tone="green" />
      </Section>
      <Section title="Credits">
        <ItemList items={CREDIT_ITEMS} tone="blue" />
      </Section>
    </SectionScreen>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: 4, padding: 20, borderRadius: 24 },
});
