import { t } from '@lingui/core/macro';
import { Checkbox } from 'expo-checkbox';
import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';

import { useTapBlocker } from '@/components/tap-blocker';
import { useToast } from '@/components/toast';
import { Touchable } from '@/components/touchable';
import { getColor, getSize } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useRecordWriter } from '@/hooks/use-records';
import { useAdapters } from '@/hooks/use-services';
import type { SyncedRecord } from '@/services/sync/collections';

/** Stays visible around the checkbox's fill, which has little contrast in the dark scheme. */
const Outline = styled.View`
  overflow: hidden;
  border: 2px solid ${getColor('primary')};
  border-radius: 8px;
`;

/** It carries the role and the label, because the box is smaller than a touch target. */
const TouchTarget = styled(Touchable)`
  width: ${getSize('touchTarget')};
  height: ${getSize('touchTarget')};
  align-items: center;
  justify-content: center;
`;

export function GotCheckbox({ wish }: { wish: SyncedRecord<'wishItems'> }): ReactElement {
  const { title } = wish;
  const { colors, colorScheme } = useTheme();
  const { haptics } = useAdapters();
  const { updateRecord } = useRecordWriter('wishItems');
  const blockTaps = useTapBlocker();
  const { runAction: toggleWish } = useAsyncAction(async () => {
    blockTaps();
    await updateRecord(wish, { got: !wish.got });
    haptics.playHaptic('light');
  }, useToast());
  // The tick is always white, so it needs a dark fill in both colour schemes.
  const fillColor = colorScheme === 'dark' ? colors.primaryTint : colors.primary;

  return (
    <TouchTarget
      role="checkbox"
      aria-label={t`Got it: ${title}`}
      aria-checked={wish.got}
      onPress={() => void toggleWish()}
    >
      <Outline aria-hidden pointerEvents="none">
        <Checkbox
          value={wish.got}
          color={fillColor}
          style={{ width: 22, height: 22, borderRadius: 0, opacity: wish.got ? 1 : 0 }}
        />
      </Outline>
    </TouchTarget>
  );
}
