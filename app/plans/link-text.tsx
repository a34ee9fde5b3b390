import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText, Caption } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { useToast } from '@/components/toast';
import { Touchable } from '@/components/touchable';
import { getColor, getSize, getSpacing } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/use-async-action';
import { findWebUrl } from '@/utils/links';

const Footer = styled(Row)`
  min-height: ${getSize('touchTarget')};
  padding: ${getSpacing('sm')} ${getSpacing('lg')};
  border-top-width: 1px;
  border-top-color: ${getColor('border')};
`;

interface LinkTextProps {
  text: string;
  onOpen: (url: string) => Promise<void>;
}

/** A card's footer. It opens the web address in `text`, and is plain text if there is none. */
export function LinkText({ text, onOpen }: LinkTextProps): ReactElement {
  const showToast = useToast();
  const { runAction: openUrl } = useAsyncAction(onOpen, () =>
    showToast(t`Couldn't open that link.`),
  );
  const url = findWebUrl(text);

  if (!url) {
    return (
      <Footer>
        <Caption>{text}</Caption>
      </Footer>
    );
  }
  return (
    <Touchable role="link" aria-label={text} onPress={() => void openUrl(url)}>
      <Footer $gap="sm">
        <Icon name="open-outline" size={16} color="primary" />
        <AppText variant="label" color="primary" numberOfLines={2}>
          {text}
        </AppText>
      </Footer>
    </Touchable>
  );
}
