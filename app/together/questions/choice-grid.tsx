import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled, { css } from 'styled-components/native';

import { AppText } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { Card, TintGradient, TouchableCard } from '@/components/card';
import { Row } from '@/components/layout';
import { getSpacing, type Tone } from '@/constants/theme';
import type { Person } from '@/hooks/use-couple';

/** The mean width of a letter of the serif, in points. */
const LETTER_WIDTH = 13;
/** The margins, gap, borders and padding of a row of two tiles. */
const ROW_INSET = 84;
const MAX_LINE_COUNT = 3;

const Grid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${getSpacing('md')};
`;

interface TileProps {
  $isHalfWidth: boolean;
  $tone?: Tone;
}

const tileStyle = css<TileProps>`
  flex-grow: 1;
  flex-basis: ${({ $isHalfWidth }) => ($isHalfWidth ? 40 : 100)}%;
  min-height: ${({ $isHalfWidth }) => ($isHalfWidth ? 148 : 72)}px;
  padding: ${getSpacing('md')} ${getSpacing('sm')};
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border: 2px solid ${({ theme, $tone }) => theme.colors[$tone ?? 'border']};
`;

const Tile = styled(Card)<TileProps>`
  ${tileStyle}
`;

const TouchableTile = styled(TouchableCard)<TileProps>`
  ${tileStyle}
`;

/** Whether `choice` fits a tile of `lineLength` letters without breaking a word. */
function fitsInTile(choice: string, lineLength: number): boolean {
  const words = choice.split(/\s/);
  return (
    choice.length <= lineLength * MAX_LINE_COUNT && words.every((word) => word.length <= lineLength)
  );
}

interface ChoiceGridProps {
  choices: string[];
  picks: { person: Person; choiceIndex: number | null }[];
  /** Without it the grid only shows `picks`. */
  onSelect?: (choiceIndex: number) => void;
}

/** A question's choices, each with the avatar of whoever picked it. */
export function ChoiceGrid({ choices, picks, onSelect }: ChoiceGridProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const lineLength = (width - ROW_INSET) / 2 / (LETTER_WIDTH * fontScale);
  const isHalfWidth = choices.every((choice) => fitsInTile(choice, lineLength));

  function renderChoice(choice: string, index: number): ReactElement {
    const people = picks.filter((pick) => pick.choiceIndex === index).map(({ person }) => person);
    const isShared = people.length > 1;
    const tileProps = { $isHalfWidth: isHalfWidth, $tone: people.at(-1)?.tone };
    const content = (
      <>
        {isShared && <TintGradient />}
        <AppText
          variant="serif"
          color={onSelect || people.length > 0 ? 'text' : 'textMuted'}
          isCentered
        >
          {choice}
        </AppText>
        {people.length > 0 && (
          <Row $gap="xs">
            {people.map((person) => (
              <Avatar key={person.id} person={person} />
            ))}
          </Row>
        )}
      </>
    );
    return onSelect ? (
      <TouchableTile
        key={index}
        {...tileProps}
        role="radio"
        aria-label={choice}
        aria-checked={people.length > 0}
        onPress={() => onSelect(index)}
      >
        {content}
      </TouchableTile>
    ) : (
      <Tile
        key={index}
        {...tileProps}
        accessible
        role="listitem"
        aria-label={[choice, ...people.map(({ label }) => label)].join(', ')}
      >
        {content}
      </Tile>
    );
  }

  return <Grid role={onSelect ? 'radiogroup' : 'list'}>{choices.map(renderChoice)}</Grid>;
}
