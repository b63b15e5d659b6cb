import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { common } from '@/constants/copy/common';
import { SPACE } from '@/constants/theme';
import { goBack } from '@/utils/navigation';
import { themed } from '@/utils/theme';
import { RoundButton } from './Button';
import { Column, Row } from './Layout';
import { StandingWarning } from './Notice';
import { PullToRefresh } from './PullToRefresh';
import { Scroller } from './Scroller';
import { Text } from './Text';

interface Props {
  title?: string;
  titleTestID?: string;
  overline?: string;
  /** A tab has Settings top right; a page has Back and a modal has Close, top left. */
  kind: 'tab' | 'page' | 'modal' | 'bare';
  /** Gives a bare screen a Back button. */
  onBack?: () => void;
  /** Pinned in the header, where the keyboard cannot cover it. */
  action?: ReactNode;
  footer?: ReactNode;
  /** For content that scrolls by itself, or must not. */
  isFixed?: boolean;
  /** Pulling the content down runs this. */
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function Screen({
  title,
  titleTestID,
  overline,
  kind,
  onBack = kind === 'page' ? goBack : undefined,
  action,
  footer,
  isFixed,
  onRefresh,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" enabled={Platform.OS !== 'web'} style={styles.screen}>
      <Column style={[styles.header, { paddingTop: insets.top + SPACE.gap }]}>
        <Row gap={SPACE.gap}>
          {onBack && <RoundButton icon="ArrowLeft" label={common.back} onPress={onBack} />}
          {kind === 'modal' && <RoundButton icon="X" label={common.close} onPress={goBack} />}
          <Column gap={0} grow>
            {title && (
              <Text
                variant={kind === 'tab' || kind === 'bare' ? 'title' : 'subtitle'}
                role="heading"
                testID={titleTestID}
              >
                {title}
              </Text>
            )}
            {overline && (
              <Text variant="overline" color="textMuted">
                {overline}
              </Text>
            )}
          </Column>
          {action}
          {kind === 'tab' && (
            <RoundButton
              icon="Settings"
              label={common.settings}
              onPress={() => router.navigate('/settings')}
            />
          )}
        </Row>
        <StandingWarning />
      </Column>
      {isFixed ? (
        <View style={styles.fixed}>{children}</View>
      ) : (
        <Scroller
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          contentContainerStyle={styles.content}
          refreshControl={onRefresh && <PullToRefresh refreshing={false} refresh={onRefresh} />}
        >
          {children}
        </Scroller>
      )}
      {footer && (
        <Column gap={SPACE.tight} style={styles.footer}>
          {footer}
        </Column>
      )}
      {kind !== 'tab' && <View style={{ height: insets.bottom }} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = themed((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gap },
  fixed: { flex: 1, paddingHorizontal: SPACE.gutter, gap: SPACE.gap },
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE.gutter,
    gap: SPACE.gap,
  },
  footer: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.gap },
}));
