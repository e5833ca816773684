import { StyleSheet, View } from 'react-native';

import { AnswerField } from '@/components/AnswerField';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';

interface SearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
  onFocus: () => void;
}

/** Built on `AnswerField`, because an English keyboard would autocorrect Turkish queries. */
export function SearchField({ query, onChangeQuery, onFocus }: SearchFieldProps) {
  return (
    <View style={styles.container}>
      <AnswerField
        accessibilityLabel="Search words"
        placeholder="Search Turkish or English"
        enterKeyHint="search"
        value={query}
        onChangeText={onChangeQuery}
        onFocus={onFocus}
        style={styles.field}
      />
      <View style={styles.icon}>
        <Icon name="search" color="secondary" />
      </View>
      {query !== '' && (
        <View style={styles.clear}>
          <IconButton
            icon="close-circle"
            accessibilityLabel="Clear search"
            onPress={() => onChangeQuery('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', marginHorizontal: 16 },
  field: { minHeight: 48, paddingHorizontal: 42, paddingVertical: 8, fontSize: 16 },
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 2 },
});
