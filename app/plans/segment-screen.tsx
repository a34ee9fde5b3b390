import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';

import { Header, TabScreen } from '@/components/screen';

import { PlaylistButton } from './playlist/playlist-button';

export interface SegmentProps {
  segmentControl: ReactElement;
}

interface SegmentScreenProps extends SegmentProps {
  subtitle: string;
  /** The round "+". */
  addAction: { label: string; onPress: () => void };
  children: ReactNode;
}

/** The header that the four segments of Plans share. */
export function SegmentScreen({
  segmentControl,
  subtitle,
  addAction,
  children,
}: SegmentScreenProps): ReactElement {
  return (
    <TabScreen
      header={
        <>
          <Header
            title={t`Plans`}
            subtitle={subtitle}
            leading={<PlaylistButton />}
            rightAction={{ ...addAction, icon: 'add', isFilled: true }}
          />
          {segmentControl}
        </>
      }
    >
      {children}
    </TabScreen>
  );
}
