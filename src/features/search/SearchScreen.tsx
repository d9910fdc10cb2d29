import { type ReactElement, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import type { RootScreenProps } from '../../navigation/routes';
import { BareTextInput } from '../../ui/primitives/BareTextInput';
import { Icon } from '../../ui/primitives/Icon';
import { IconButton } from '../../ui/primitives/IconButton';
import { Screen } from '../../ui/primitives/Screen';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { layout } from '../../ui/theme/layout';
import { radii } from '../../ui/theme/radii';
import { spacing } from '../../ui/theme/spacing';
import { SearchResults } from './SearchResults';

export function SearchScreen({ navigation }: RootScreenProps<'Search'>): ReactElement {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  return (
    <Screen>
      <View style={styles.header}>
        <IconButton icon="chevron-left" label="Back" onPress={() => navigation.goBack()} />
        <View style={styles.field}>
          <Icon name="search" size="sm" tone="secondary" />
          <BareTextInput
            label="Search tasks"
            placeholder="Search tasks"
            value={query}
            onChangeText={setQuery}
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            style={styles.input}
          />
          {query !== '' && (
            <IconButton icon="x" label="Clear search" variant="plain" onPress={() => setQuery('')} />
          )}
        </View>
      </View>
      <SearchResults query={deferredQuery} />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colours.surfaceRaised,
  },
  input: { flex: 1, minHeight: layout.minTouchTarget, marginLeft: spacing.sm },
}));
