import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';

import { type QuestionNotice, useQuestionNotice } from '@/app/together/use-question-notice';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { formatNoticeLabel, NoticeDot } from '@/components/notice-dot';
import { Touchable } from '@/components/touchable';
import { TAB_ROLE } from '@/constants/accessibility';
import { getColor, getRadius, getSpacing } from '@/constants/theme';
import { useHasUnseen } from '@/hooks/use-has-unseen';
import type { SeenCollection } from '@/services/api/types';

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

const TAB_COLLECTIONS: Record<keyof TabParamList, SeenCollection[]> = {
  Home: ['anniversaries', 'check-ins', 'signals'],
  Memories: ['memories'],
  Together: ['answers', 'gratitudes', 'reflections'],
  Plans: ['contributions', 'plans', 'songs', 'vision-cards', 'wish-items'],
  Me: [],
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

interface TabItemProps {
  route: BottomTabBarProps['state']['routes'][number];
  navigation: BottomTabBarProps['navigation'];
  isSelected: boolean;
  hasUnseen: boolean;
  questionNotice: QuestionNotice | null;
}

const TabItem = memo(function TabItem({
  route,
  navigation,
  isSelected,
  hasUnseen,
  questionNotice,
}: TabItemProps): ReactElement {
  const name = route.name as keyof TabParamList;
  const label = i18n._(TAB_LABELS[name]);
  const color = isSelected ? 'primary' : 'textMuted';
  const noticeDot = (questionNotice || hasUnseen) && <NoticeDot />;
  return (
    <TabButton
      role={TAB_ROLE}
      aria-label={
        questionNotice ? i18n._(NOTICE_LABELS[questionNotice]) : formatNoticeLabel(label, hasUnseen)
      }
      aria-selected={isSelected}
      onPress={() => navigation.navigate(name, route.params)}
    >
      {name === 'Together' ? (
        <RaisedCircle>
          <Icon name="chatbubbles" size={24} color="onPrimary" />
          {noticeDot}
        </RaisedCircle>
      ) : (
        <View>
          <Icon
            name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
            size={24}
            color={color}
          />
          {noticeDot}
        </View>
      )}
      <AppText variant="tab" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </TabButton>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const questionNotice = useQuestionNotice();
  const hasUnseen = useHasUnseen();
  return (
    <Bar role="tablist" style={{ paddingBottom: insets.bottom }}>
      {state.routes.map((route, index) => (
        <TabItem
          key={route.key}
          route={route}
          navigation={navigation}
          isSelected={index === state.index}
          hasUnseen={hasUnseen(...TAB_COLLECTIONS[route.name as keyof TabParamList])}
          questionNotice={route.name === 'Together' ? questionNotice : null}
        />
      ))}
    </Bar>
  );
}
