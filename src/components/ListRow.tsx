import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, type Tone } from '@/lib/theme';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ icon, tone, title, subtitle, trailing, onPress }: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      <IconBadge icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text variant="strong">{title}</Text>
        {subtitle && (
          <Text variant="secondary" color="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" color="secondary" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      accessibilityLabel={subtitle ? `${title}, ${subtitle}` : title}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

/** A card of rows with a divider between them. */
export function ListGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  text: { flex: 1 },
  group: { paddingVertical: 2, paddingHorizontal: 14 },
  divider: { height: 1, backgroundColor: theme.border },
}));
