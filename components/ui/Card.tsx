import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { CORNERS, SPACE } from '@/constants/theme';
import { themed } from '@/utils/theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  title?: string;
  children: ReactNode;
  onPress?: () => void;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ title, children, style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  const Frame = rest.onPress ? Tappable : View;
  return (
    <Frame {...rest} style={[styles.card, style]}>
      {title && (
        <Text variant="strong" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      {children}
    </Frame>
  );
}

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text
      variant="overline"
      color="textMuted"
      role="heading"
      aria-level={2}
      style={useStyles().section}
    >
      {children}
    </Text>
  );
}

const useStyles = themed((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: CORNERS.card,
    padding: SPACE.inCard,
    gap: SPACE.tight,
    justifyContent: 'flex-start',
  },
  section: { marginTop: SPACE.tight },
}));
