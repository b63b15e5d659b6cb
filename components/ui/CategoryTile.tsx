import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { CATEGORY_LOOKS } from '@/constants/categories';
import type { Category } from '@/types/vocabulary';

export function CategoryTile({
  category,
  size = 40,
}: {
  category: Category;
  size?: number;
}): ReactElement {
  const { emoji, hue } = CATEGORY_LOOKS[category];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: `${hue}29` },
      ]}
    >
      <Text allowFontScaling={false} style={{ fontSize: size / 2 }}>
        {emoji}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
