import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { fontFamilies } from '@/lib/fonts';
import { createThemedStyles, useTheme } from '@/lib/theme';

import type { AuthFormValues } from '../data/authForm';

interface AuthFieldProps extends TextInputProps {
  control: Control<AuthFormValues>;
  name: keyof AuthFormValues;
  label: string;
}

export function AuthField({ control, name, label, ...inputProps }: AuthFieldProps) {
  const styles = useStyles();
  const theme = useTheme();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = name === 'password';
  useAnnouncement(error?.message);

  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <View style={[styles.box, isFocused && styles.focusedBox, error && styles.invalidBox]}>
        <Icon name={isPassword ? 'lock-closed-outline' : 'mail-outline'} color="secondary" />
        <TextInput
          ref={ref}
          accessibilityLabel={label}
          value={value}
          secureTextEntry={isPassword && !isRevealed}
          autoCapitalize="none"
          autoCorrect={false}
          maxFontSizeMultiplier={1.6}
          keyboardAppearance={theme.isDark ? 'dark' : 'light'}
          placeholderTextColor={theme.subtleIcon}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          style={styles.input}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            accessibilityLabel={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {error && (
        <Text role="alert" variant="secondary" color="red">
          {error.message}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  field: { gap: 4 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderWidth: 2,
    borderRadius: 14,
    borderColor: theme.controlBorder,
    backgroundColor: theme.page,
  },
  focusedBox: { borderColor: theme.tones.blue.text },
  invalidBox: { borderColor: theme.tones.red.text },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 10,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: theme.text,
    fontFamily: fontFamilies.semiBold,
    fontSize: 16,
  },
}));
