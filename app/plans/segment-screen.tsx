import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { Header, TabScreen } from '@/components/screen';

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
  const navigation = useNavigation();
  return (
    <TabScreen
      header={
        <>
          <Header
            title={t`Plans`}
            subtitle={subtitle}
            leftAction={{
              icon: 'musical-notes-outline',
              label: t`Our playlist`,
              onPress: () => navigation.navigate('Playlist'),
            }}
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
