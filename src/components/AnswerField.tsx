import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { fontFamilies } from '@/lib/fonts';
import { createThemedStyles, useTheme } from '@/lib/theme';

const MAX_ANSWER_LENGTH = 400;

interface Selection {
  start: number;
  end: number;
}

export interface AnswerFieldHandle {
  focus(): void;
  /** Replaces the selection with `text` and leaves the cursor after it. */
  insertText(text: string): void;
}

interface AnswerFieldProps extends Omit<TextInputProps, 'value' | 'onChangeText'> {
  ref?: Ref<AnswerFieldHandle>;
  accessibilityLabel: string;
  value: string;
  onChangeText: (text: string) => void;
  /** The verdict, once the answer is checked. It makes the field read-only. */
  result?: 'correct' | 'wrong';
}

/** A text field with every keyboard aid off, so that the learner's own spelling is graded. */
export function AnswerField({
  ref,
  value,
  onChangeText,
  result,
  style,
  onFocus,
  onBlur,
  ...props
}: AnswerFieldProps) {
  const styles = useStyles();
  const theme = useTheme();
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<Selection>({ start: value.length, end: value.length });
  // The selection is controlled only from an insertion until the next edit or cursor move.
  const [insertionCursor, setInsertionCursor] = useState<Selection>();
  const [isFocused, setIsFocused] = useState(false);

  useImperativeHandle(ref, () => ({
    focus: () => inputRef.current?.focus(),
    insertText: (text) => {
      const prefix = value.slice(0, selectionRef.current.start) + text;
      const nextValue = prefix + value.slice(selectionRef.current.end);
      selectionRef.current = { start: prefix.length, end: prefix.length };
      setInsertionCursor(selectionRef.current);
      onChangeText(nextValue.slice(0, MAX_ANSWER_LENGTH));
      inputRef.current?.focus();
    },
  }));

  return (
    <TextInput
      ref={inputRef}
      value={value}
      selection={insertionCursor}
      readOnly={result !== undefined}
      maxLength={MAX_ANSWER_LENGTH}
      maxFontSizeMultiplier={1.6}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      importantForAutofill="no"
      keyboardAppearance={theme.isDark ? 'dark' : 'light'}
      placeholderTextColor={theme.subtleIcon}
      onChangeText={(text) => {
        setInsertionCursor(undefined);
        onChangeText(text);
      }}
      onSelectionChange={({ nativeEvent }) => {
        selectionRef.current = nativeEvent.selection;
        setInsertionCursor(undefined);
      }}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[styles.field, isFocused && styles.focused, result && styles[result], style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((theme) => ({
  field: {
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderWidth: 2,
    borderRadius: 14,
    borderColor: theme.controlBorder,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: theme.card,
    color: theme.text,
    fontFamily: fontFamilies.semiBold,
    fontSize: 19,
  },
  focused: { borderColor: theme.tones.blue.text },
  correct: { borderColor: theme.tones.green.text },
  wrong: { borderColor: theme.tones.red.text },
}));
