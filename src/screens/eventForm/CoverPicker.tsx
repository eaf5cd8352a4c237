import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Cover } from '@/components/Cover';
import { Touchable } from '@/components/ui/Touchable';
import { COVER_IDS, COVERS } from '@/constants/covers';
import { useTheme } from '@/context/ThemeContext';

import type { EventFormValues } from './eventFormSchema';

export function CoverPicker(): ReactNode {
  const { colors } = useTheme();
  const { control } = useFormContext<EventFormValues>();
  const { field } = useController({ control, name: 'coverId' });

  return (
    <View role="radiogroup" aria-label="Cover" style={styles.options}>
      {COVER_IDS.map((coverId) => (
        <Touchable
          key={coverId}
          role="radio"
          aria-label={`${COVERS[coverId].label} cover`}
          aria-checked={coverId === field.value}
          style={[
            styles.option,
            { borderColor: coverId === field.value ? colors.primary : colors.surface },
          ]}
          onPress={() => field.onChange(coverId)}
        >
          <Cover coverId={coverId} style={styles.cover} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the covers, and not their selection rings, with the fields.
  options: { flexDirection: 'row', marginHorizontal: -4 },
  option: { flex: 1, padding: 2, borderWidth: 2, borderRadius: 18 },
  cover: { aspectRatio: 1, borderRadius: 14 },
});
