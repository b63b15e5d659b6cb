import { useEffect, useState, type ReactElement } from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { common } from '@/constants/copy/common';
import { themed } from '@/utils/theme';

/** Keeps spending out of the picture that the app switcher takes. */
export function SwitcherCover(): ReactElement | null {
  const styles = useStyles();
  const [isAway, setIsAway] = useState(false);
  useEffect(() => {
    if (Platform.OS === 'web') return undefined;
    const subscription = AppState.addEventListener('change', (state) =>
      setIsAway(state !== 'active'),
    );
    return () => subscription.remove();
  }, []);
  if (!isAway) return null;
  return (
    <View testID="switcher-cover" style={[StyleSheet.absoluteFill, styles.cover]}>
      <Text variant="subtitle">{common.appName}</Text>
    </View>
  );
}

const useStyles = themed((colors) => ({
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
}));
