import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAdapters } from '@/adapters/AdaptersContext';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { GradientPanel } from '@/components/GradientPanel';
import { GradientScrollArea } from '@/components/GradientScrollArea';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useIsCompactScreen } from '@/components/useIsCompactScreen';
import { useIsKeyboardVisible } from '@/components/useIsKeyboardVisible';
import { useAppData } from '@/state/store';

import { signOut } from '../account';
import { AuthField } from './AuthField';
import { GradientTopBar } from './GradientTopBar';
import { Notice, type NoticeProps } from './Notice';
import { useAuthForm } from './useAuthForm';
import { PASSWORD_LENGTH_RANGE } from '../data/authForm';

const MODE_TEXTS = {
  signIn: {
    title: 'Pick up anywhere',
    subtitle: 'A free profile keeps your devices in step. Adım works fully without one.',
    submitLabel: 'Sign in',
  },
  signUp: {
    title: 'Create a profile',
    subtitle: 'It holds only your e-mail address and your progress. Delete it whenever you like.',
    submitLabel: 'Create profile',
  },
  resetPassword: {
    title: 'Reset your password',
    subtitle: 'We’ll e-mail you a link to choose a new one.',
    submitLabel: 'Send the link',
  },
};

export function AuthScreen({ initialNotice }: { initialNotice?: NoticeProps }) {
  const { secureStore } = useAdapters();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactScreen();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isExpired = useAppData((data) => data.sync.session === 'expired');
  const hasOnboarded = useAppData((data) => data.device.hasOnboarded);
  const form = useAuthForm(initialNotice);
  const { mode, control, changeMode, submitForm, resolvePendingAccount } = form;
  const { title, subtitle, submitLabel } = MODE_TEXTS[mode];
  const hasPasswordField = mode !== 'resetPassword';

  return (
    <Screen hasGradientHeader>
      <GradientScrollArea contentContainerStyle={styles.fill}>
        <GradientPanel style={[styles.fill, { paddingBottom: insets.bottom + 16 }]}>
          <GradientTopBar title="Profile & Sync" />
          {!isKeyboardVisible && (
            <View style={[styles.intro, !isCompact && styles.tallIntro]}>
              {!isCompact && <Logo size={72} />}
              <Text
                role="heading"
                variant={isCompact ? 'heading' : 'title'}
                color="white"
                isCentered
              >
                {title}
              </Text>
              <Text variant={isCompact ? 'secondary' : 'body'} color="white" isCentered>
                {subtitle}
              </Text>
            </View>
          )}
          <Card style={[styles.card, isCompact && styles.compactCard]}>
            {form.notice && <Notice {...form.notice} />}
            <AuthField
              control={control}
              name="email"
              label="E-mail address"
              inputMode="email"
              autoComplete="email"
              textContentType="username"
              enterKeyHint={hasPasswordField ? 'next' : 'send'}
              submitBehavior="submit"
              onSubmitEditing={hasPasswordField ? form.focusPassword : submitForm}
            />
            {hasPasswordField && (
              <AuthField
                control={control}
                name="password"
                label="Password"
                placeholder={
                  mode === 'signUp'
                    ? `${PASSWORD_LENGTH_RANGE.minimum} characters or more`
                    : undefined
                }
                autoComplete={mode === 'signUp' ? 'new-password' : 'current-password'}
                enterKeyHint="go"
                onSubmitEditing={submitForm}
              />
            )}
            <View style={styles.actions}>
              <Button label={submitLabel} isBusy={form.isSubmitting} onPress={submitForm} />
              {mode === 'signIn' ? (
                <Button
                  label="Forgotten your password?"
                  variant="link"
                  onPress={() => changeMode('resetPassword')}
                />
              ) : (
                <Button
                  label="Back to sign in"
                  variant="link"
                  onPress={() => changeMode('signIn')}
                />
              )}
              {mode === 'signIn' && hasOnboarded && (
                <Button
                  label="Create a profile"
                  variant="outline"
                  onPress={() => changeMode('signUp')}
                />
              )}
              {mode === 'signIn' && isExpired && (
                <Button
                  label="Stop syncing"
                  variant="link"
                  tone="red"
                  onPress={() => void signOut(secureStore)}
                />
              )}
            </View>
          </Card>
        </GradientPanel>
      </GradientScrollArea>
      {form.pendingAccount && (
        <ConfirmSheet
          icon="people"
          tone="amber"
          title="This is a different profile"
          message={`Add this phone’s progress to ${form.pendingAccount.email}, or erase it here and use only what that profile holds?`}
          primaryAction={{
            label: 'Add to this profile',
            onPress: () => resolvePendingAccount('merge'),
          }}
          secondaryAction={{
            label: 'Replace this phone’s progress',
            tone: 'red',
            onPress: () => resolvePendingAccount('replace'),
          }}
          onClose={() => resolvePendingAccount()}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  intro: { alignItems: 'center', gap: 4, paddingHorizontal: 24, paddingBottom: 12 },
  tallIntro: { gap: 8, paddingTop: 16, paddingBottom: 24 },
  card: { gap: 12, marginHorizontal: 16, padding: 20, borderRadius: 24 },
  compactCard: { gap: 8, padding: 16 },
  actions: { gap: 4, marginTop: 4 },
});
