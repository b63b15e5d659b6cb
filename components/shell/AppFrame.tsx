import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { InstrumentSerif_400Regular } from '@expo-google-fonts/instrument-serif/400Regular';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GuardedView } from '@/components/ui/GuardedView';
import { ToastKeeper } from '@/components/ui/ToastKeeper';
import { releaseCopy } from '@/constants/copy/release';
import { COLORS, COLUMN_WIDTH } from '@/constants/theme';
import { offlineStart } from '@/services/offlineStart';
import { followMotionSetting } from '@/utils/platform/motion';
import { useSystemScheme } from '@/utils/platform/systemScheme';
import { SchemeContext } from '@/utils/theme';
import { showToast } from '@/utils/toast';
import { NeedsServer } from './NeedsServer';
import { Overlays } from './Overlays';

const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, InstrumentSerif_400Regular };
const OFFER_MS = 10_000;

/** The app never reloads by itself, which could lose what is being typed. */
function offerReload(reload: () => void): void {
  showToast(releaseCopy.newVersion, {
    action: { label: releaseCopy.reload, onPress: reload },
    lasts: OFFER_MS,
  });
}

/** The theme, the fonts and the centred column that everything is shown in. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const scheme = useSystemScheme();
  const { page } = COLORS[scheme];
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  // A browser swaps fonts in as they arrive; a phone would keep the wrong ones.
  const canShow = Platform.OS === 'web' || hasFonts || fontError !== null;
  const navigationTheme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: page } };
  }, [scheme, page]);

  useEffect(() => followMotionSetting(), []);
  useEffect(() => offlineStart.keepFiles(offerReload), []);
  useEffect(() => void setBackgroundColorAsync(page), [page]);

  return (
    <SchemeContext value={scheme}>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style="auto" />
        <GuardedView style={[styles.window, { backgroundColor: page }]}>
          <View role="main" style={styles.column}>
            <ToastKeeper>
              {canShow && <NeedsServer>{children}</NeedsServer>}
              <Overlays />
            </ToastKeeper>
          </View>
        </GuardedView>
      </ThemeProvider>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, overflow: 'hidden' },
});
