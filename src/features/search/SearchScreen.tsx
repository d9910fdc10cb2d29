import { type ReactElement, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RootScreenProps } from '../../navigation/routes';
import { IconButton } from '../../ui/primitives/IconButton';
import { Screen } from '../../ui/primitives/Screen';
import { SearchField } from '../../ui/primitives/SearchField';
import { spacing } from '../../ui/theme/spacing';
import { SearchResults } from './SearchResults';

export function SearchScreen({ navigation }: RootScreenProps<'Search'>): ReactElement {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  return (
    <Screen>
      <View style={styles.header}>
        <IconButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />
        <SearchField label="Search tasks" onChangeText={setQuery} autoFocus style={styles.field} />
      </View>
      <SearchResults query={deferredQuery} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  field: { flex: 1 },
});
