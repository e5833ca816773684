import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles } from '@/lib/theme';

import { AchievementBadge } from './AchievementBadge';
import { AchievementSheet } from './AchievementSheet';
import { formatAchievementLabel, formatProgress } from './format';
import { isUnlocked, type AchievementStatus } from '../logic/achievements';

interface AchievementTileProps {
  status: AchievementStatus;
  badgeSize: number;
  /** Shows the title under the badge, and the progress while it is locked. */
  hasCaption?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A badge that opens the achievement's detail sheet. */
export function AchievementTile({ status, badgeSize, hasCaption, style }: AchievementTileProps) {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { achievement } = status;
  return (
    <>
      <Touchable
        accessibilityLabel={formatAchievementLabel(status)}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.tile, style]}
      >
        <AchievementBadge
          achievement={achievement}
          isUnlocked={isUnlocked(status)}
          size={badgeSize}
        />
        {hasCaption && (
          <Text variant="label" isCentered>
            {achievement.title}
          </Text>
        )}
        {hasCaption && !isUnlocked(status) && (
          <>
            <View style={styles.track}>
              <View style={[styles.fill, { width: `${status.progress * 100}%` }]} />
            </View>
            <Text variant="caption" color="secondary" isCentered>
              {formatProgress(status)}
            </Text>
          </>
        )}
      </Touchable>
      {isSheetOpen && <AchievementSheet status={status} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles((theme) => ({
  tile: { alignItems: 'center', gap: 4 },
  track: { width: 64, borderRadius: 3, overflow: 'hidden', backgroundColor: theme.border },
  fill: { height: 6, borderRadius: 3, backgroundColor: theme.progress },
}));
