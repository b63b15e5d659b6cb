import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { common } from '@/constants/copy/common';
import { priceOf, webAddressIn } from '@/rules/pauses';
import type { PauseSession } from '@/rules/records';
import { priceText } from '@/utils/format/prices';
import { showToast } from '@/utils/toast';

function LinkText({ text }: { text: string }): ReactElement {
  const address = webAddressIn(text);
  const words = (
    <Text
      variant="caption"
      color={address ? 'accent' : 'textMuted'}
      selectable={!address}
      numberOfLines={2}
    >
      {text}
    </Text>
  );
  if (!address) return words;
  return (
    <Tappable
      role="link"
      onPress={() => Linking.openURL(address).catch(() => showToast(common.failed))}
    >
      <Row>
        <Icon name="ExternalLink" color="accent" size={16} />
        {words}
      </Row>
    </Tappable>
  );
}

/** What a pause was about. */
export function PausedItem({ pause }: { pause: PauseSession }): ReactElement {
  return (
    <>
      <Row spread wrap>
        <Text variant="strong">{pause.item}</Text>
        <Text variant="amount">{priceText(priceOf(pause))}</Text>
      </Row>
      {pause.link ? <LinkText text={pause.link} /> : null}
    </>
  );
}
