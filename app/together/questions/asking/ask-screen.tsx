import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';

import type { ScreenProps } from '@/app/navigation/stack';
import { AppText, Caption, SectionLabel } from '@/components/app-text';
import { TouchableCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column } from '@/components/layout';
import { ListRow, RowGroup } from '@/components/list-row';
import { BackHeader, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { getSpacing } from '@/constants/theme';
import { usePeople } from '@/hooks/use-couple';
import { type QuestionPack, useQuestionPacks } from '@/hooks/use-question-packs';

import { AnniversaryOffer } from './anniversary-offer';
import { CustomQuestionEditor } from './custom-question-editor';
import { MissingPacks } from './missing-packs';
import { getPackAppearance } from './pack-appearance';

/** Two tiles fit a row at 320 points. Larger text widens them, down to one a row. */
const MIN_TILE_WIDTH = 130;
/** Alternates in both directions in two columns. */
const TILE_TONES = ['accent', 'primary', 'primary', 'accent'] as const;

const PackGrid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${getSpacing('md')};
`;

interface PackTileProps {
  pack: QuestionPack;
  index: number;
  onPress: () => void;
}

function PackTile({ pack, index, onPress }: PackTileProps): ReactElement {
  const { icon, tagline } = getPackAppearance(pack);
  const tone = TILE_TONES[index % TILE_TONES.length];
  const minWidth = MIN_TILE_WIDTH * Math.min(useWindowDimensions().fontScale, 2);
  return (
    <TouchableCard
      $tone={tone}
      style={{ flexGrow: 1, flexBasis: '40%', minWidth }}
      onPress={onPress}
    >
      <Icon name={icon} size={26} color={tone} />
      <Column $gap="xs">
        <AppText variant="bodyStrong">{pack.title}</AppText>
        {tagline ? <Caption>{tagline}</Caption> : null}
      </Column>
    </TouchableCard>
  );
}

export function AskScreen({ navigation }: ScreenProps<'AskQuestion'>): ReactElement {
  const partnerName = usePeople().partner.displayName;
  const { packs } = useQuestionPacks();
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  return (
    <Screen header={<BackHeader title={t`Ask ${partnerName} something`} />}>
      <ScrollBody>
        <AnniversaryOffer />
        <RowGroup>
          <ListRow
            icon="create-outline"
            title={t`Write your own`}
            subtitle={t`Open, or with choices`}
            onPress={() => setIsEditorOpen(true)}
          />
        </RowGroup>
        <SectionLabel>{t`Or pick from a pack`}</SectionLabel>
        {packs ? (
          <PackGrid>
            {packs.map((pack, index) => (
              <PackTile
                key={pack.id}
                pack={pack}
                index={index}
                onPress={() => navigation.navigate('QuestionPack', { packId: pack.id })}
              />
            ))}
          </PackGrid>
        ) : (
          <MissingPacks />
        )}
      </ScrollBody>
      {isEditorOpen && (
        <CustomQuestionEditor
          onAsked={(question) => navigation.replace('Question', question)}
          onClose={() => setIsEditorOpen(false)}
        />
      )}
    </Screen>
  );
}
