import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { Caption } from '@/components/app-text';
import type { IconName } from '@/components/icon';
import { PillButton } from '@/components/pill-button';
import { useToast } from '@/components/toast';
import { useAsyncAction } from '@/hooks/use-async-action';
import { parseLinkText } from '@/utils/link-text';

interface LinkButtonProps {
  /** What the user typed. */
  text: string;
  /** Defaults to the site's name. */
  label?: string;
  icon?: IconName;
  onOpen: (url: string) => Promise<void>;
}

/** A button for the web address in `text`, followed by any other words of `text`. */
export function LinkButton({
  text,
  label,
  icon = 'open-outline',
  onOpen,
}: LinkButtonProps): ReactElement {
  const showToast = useToast();
  const { runAction: openUrl } = useAsyncAction(onOpen, () =>
    showToast(t`Couldn't open that link.`),
  );
  const link = parseLinkText(text);
  if (!link) return <Caption>{text}</Caption>;
  return (
    <>
      <PillButton
        role="link"
        icon={icon}
        color="primary"
        label={label ?? link.siteName}
        onPress={() => openUrl(link.url)}
      />
      {link.otherText ? <Caption>{link.otherText}</Caption> : null}
    </>
  );
}
