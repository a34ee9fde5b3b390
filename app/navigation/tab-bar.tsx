import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import {
  type QuestionNotice,
  useQuestionNotice,
} from '@/app/together/questions/use-question-rounds';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { TAB_ROLE } from '@/constants/accessibility';
import { getColor, getRadius, getSpacing } from '@/constants/theme';

import type { TabParamList } from './stack';

const TAB_LABELS: Record<keyof TabParamList, MessageDescriptor> = {
  Home: msg({ message: 'Home', context: 'tab' }),
  Memories: msg({ message: 'Memories', context: 'tab' }),
  Together: msg({ message: 'Together', context: 'tab' }),
  Plans: msg({ message: 'Plans', context: 'tab' }),
  Me: msg({ message: 'Me', context: 'tab' }),
};

const NOTICE_LABELS: Record<QuestionNotice, MessageDescriptor> = {
  newAnswer: msg({ message: 'Together, new answer', context: 'tab' }),
  yourTurn: msg({ message: 'Together, your turn', context: 'tab' }),
};

const TAB_ICONS = { Home: 'home', Memories: 'images', Plans: 'map', Me: 'person' } as const;

const Bar = styled.View`
  flex-direction: row;
  border-top-width: 1px;
  border-color: ${getColor('border')};
  background-color: ${getColor('surface')};
`;

const TabButton = styled(Touchable)`
  flex: 1;
  height: 60px;
  padding-bottom: ${getSpacing('sm')};
  align-items: center;
  justify-content: flex-end;
`;

const RaisedCircle = styled.View`
  position: absolute;
  top: -18px;
  width: 54px;
  height: 54px;
  align-items: center;
  justify-content: center;
  border: 4px solid ${getColor('surface')};
  border-radius: ${getRadius('pill')};
  background-color: ${getColor('primary')};
`;

const NoticeDot = styled.View`
  position: absolute;
  top: -4px;
  right: -4px;
  width: 18px;
  height: 18px;
  border: 3px solid ${getColor('surface')};
  border-radius: ${getRadius('pill')};
  background-color: ${getColor('accent')};
`;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const questionNotice = useQuestionNotice();
  return (
    <Bar role="tablist" style={{ paddingBottom: insets.bottom }}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const label = i18n._(TAB_LABELS[name]);
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <TabButton
            key={route.key}
            role={TAB_ROLE}
            aria-label={
              name === 'Together' && questionNotice ? i18n._(NOTICE_LABELS[questionNotice]) : label
            }
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name, route.params)}
          >
            {name === 'Together' ? (
              <RaisedCircle>
                <Icon name="chatbubbles" size={24} color="onPrimary" />
                {questionNotice && <NoticeDot />}
              </RaisedCircle>
            ) : (
              <Icon
                name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                size={24}
                color={color}
              />
            )}
            <AppText variant="tab" color={color} numberOfLines={1}>
              {label}
            </AppText>
          </TabButton>
        );
      })}
    </Bar>
  );
}
