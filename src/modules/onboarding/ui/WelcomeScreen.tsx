import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { GradientPanel } from '@/components/GradientPanel';
import { GradientScrollArea } from '@/components/GradientScrollArea';
import type { IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Skyline } from '@/components/illustrations/Skyline';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useIsCompactScreen } from '@/components/useIsCompactScreen';
import { createThemedStyles, useTheme } from '@/lib/theme';

const BENEFITS: { icon: IconName; text: string }[] = [
  { icon: 'footsteps', text: 'A few minutes a day, A1 to C2' },
  { icon: 'cloud-offline', text: 'Offline, no account, no ads' },
  { icon: 'bulb', text: 'Every mistake explained' },
];

export function WelcomeScreen() {
  const styles = useStyles();
  const theme = useTheme();
  const isCompact = useIsCompactScreen();
  return (
    <Screen hasGradientHeader>
      <GradientScrollArea contentContainerStyle={styles.content}>
        <GradientPanel style={styles.hero}>
          <View style={styles.brand}>
            <Logo size={isCompact ? 64 : 104} />
            <Text
              role="heading"
              variant="display"
              color="white"
              language="tr"
              style={!isCompact && styles.largeName}
            >
              Adım
            </Text>
            <Text variant="large" color="white" isCentered>
              Turkish, one step at a time
            </Text>
          </View>
          <Skyline groundColor={theme.card} height={isCompact ? 104 : 170} />
        </GradientPanel>
        <View style={[styles.benefits, isCompact && styles.compactBenefits]}>
          {BENEFITS.map(({ icon, text }) => (
            <View key={icon} style={styles.benefit}>
              <IconBadge icon={icon} tone="green" size={isCompact ? 32 : 40} />
              <Text variant={isCompact ? 'label' : 'strong'} style={styles.benefitText}>
                {text}
              </Text>
            </View>
          ))}
        </View>
      </GradientScrollArea>
      <Footer style={styles.footer}>
        <Button label="Get started" onPress={() => router.navigate('/setup')} />
        <Button
          label="Restore my progress"
          variant="link"
          onPress={() => router.navigate('/restore')}
        />
      </Footer>
    </Screen>
  );
}

const useStyles = createThemedStyles((theme) => ({
  content: { flexGrow: 1, backgroundColor: theme.card },
  hero: { flexGrow: 1 },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingTop: 16,
  },
  largeName: { marginTop: 12, fontSize: 48, lineHeight: 60 },
  benefits: {
    gap: 12,
    marginTop: -1,
    paddingHorizontal: 28,
    paddingVertical: 20,
    backgroundColor: theme.card,
  },
  compactBenefits: { gap: 6, paddingHorizontal: 20, paddingVertical: 4 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  benefitText: { flex: 1 },
  footer: { gap: 2, borderTopWidth: 0 },
}));
