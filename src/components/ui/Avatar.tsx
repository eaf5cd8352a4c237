import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { avatarColors, avatarTextColor, fonts, radii } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { getAvatarColorIndex, getInitial } from '@/utils/avatars';

const MAX_STACKED_COUNT = 3;

export function Avatar({ name, size = 34 }: { name: string; size?: number }): ReactNode {
  const backgroundColor = avatarColors[getAvatarColorIndex(name)];
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text allowFontScaling={false} style={[styles.initial, { fontSize: size * 0.42 }]}>
        {getInitial(name)}
      </Text>
    </View>
  );
}

/** Overlapping avatars of the first few `names`, which are distinct. */
export function AvatarStack({ names }: { names: string[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.stack}>
      {names.slice(0, MAX_STACKED_COUNT).map((name, index) => (
        <View
          key={name}
          style={[styles.outline, index > 0 && styles.overlap, { borderColor: colors.surface }]}
        >
          <Avatar name={name} size={24} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  initial: { fontFamily: fonts.bold, color: avatarTextColor },
  stack: { flexDirection: 'row' },
  outline: { borderWidth: 1.5, borderRadius: radii.full },
  overlap: { marginLeft: -9 },
});
