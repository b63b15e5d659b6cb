import { usePreventScreenCapture } from 'expo-screen-capture';
import { useEffect, useState, type ReactElement } from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Text } from '@/components/ui/Text';
import { Toasts } from '@/components/ui/Toasts';
import { common } from '@/constants/copy/common';
import { themed } from '@/utils/theme';

function SwitcherCover(): ReactElement | null {
  const styles = useStyles();
  const [isAway, setIsAway] = useState(false);
  useEffect(() => {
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

/** Sheets and Pause are presented over the app's root view, so these go in the window itself. */
function IosOverlays(): ReactElement {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {/* The overlay puts each new child on top, which would show a late toast over the cover. */}
      <View collapsable={false} style={[StyleSheet.absoluteFill, useStyles().passable]}>
        <Toasts />
        <SwitcherCover />
      </View>
    </FullWindowOverlay>
  );
}

/** Android can take its picture before a cover is drawn, but takes none of a secure window. */
function AndroidOverlays(): ReactElement {
  usePreventScreenCapture();
  return <Toasts />;
}

/** What lies over every screen: the toasts, and what keeps spending out of the app switcher. */
export const Overlays = Platform.OS === 'ios' ? IosOverlays : AndroidOverlays;

const useStyles = themed((colors) => ({
  passable: { pointerEvents: 'box-none' },
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
}));
