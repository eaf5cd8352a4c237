import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/theme';
import { getZoneCity } from '@/utils/timeZones';

import { searchZones } from './zoneSearch';

interface TimeZoneListProps {
  selectedZone: string;
  onSelect(zone: string): void;
}

export function TimeZoneList({ selectedZone, onSelect }: TimeZoneListProps): ReactNode {
  const [query, setQuery] = useState('');

  return (
    <>
      <TextField
        label="Search"
        placeholder="City or country"
        autoCorrect={false}
        enterKeyHint="search"
        value={query}
        onChangeText={setQuery}
      />
      <FlashList
        // A new query starts at the top of its results.
        key={query}
        data={searchZones(query, selectedZone)}
        keyExtractor={(zone) => zone.name}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text color="textMuted" align="center" style={styles.emptyMessage}>
            No match. Try a big city nearby, or the country.
          </Text>
        }
        renderItem={({ item: zone }) => (
          <ListRow
            icon="globe-outline"
            label={zone.city}
            description={zone.description}
            onPress={() => onSelect(zone.name)}
          >
            {zone.city === getZoneCity(selectedZone) && <Icon name="checkmark-circle" size={24} />}
          </ListRow>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  emptyMessage: { padding: spacing.section },
});
