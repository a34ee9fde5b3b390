type ParamList = ReactNavigation.RootParamList;

export type AppRoute = {
  [Name in keyof ParamList]: { name: Name; params: ParamList[Name] };
}[keyof ParamList];

/** `collection` is the name in the API's routes. A comment or a reaction opens its target. */
export type RecordReference =
  | { collection: 'answers'; questionId: string; questionDate: string }
  | {
      collection:
        | 'anniversaries'
        | 'check-ins'
        | 'funds'
        | 'gratitudes'
        | 'memories'
        | 'plans'
        | 'reflections'
        | 'signals'
        | 'songs'
        | 'vision-cards'
        | 'wish-items';
      id: string;
    };

/** Returns the route that opens a record. The record does not have to be cached yet. */
export function getRecordRoute(reference: RecordReference): AppRoute {
  if (reference.collection === 'answers') {
    const { questionId, questionDate } = reference;
    return { name: 'Question', params: { questionId, questionDate } };
  }
  const { collection, id } = reference;
  switch (collection) {
    case 'anniversaries':
      return { name: 'Dates', params: undefined };
    case 'check-ins':
      return { name: 'CheckIn', params: { checkInId: id } };
    case 'funds':
      return { name: 'Goal', params: { fundId: id } };
    case 'gratitudes':
      return { name: 'Gratitude', params: { gratitudeId: id } };
    case 'memories':
      return { name: 'Memory', params: { memoryId: id } };
    case 'plans':
      return { name: 'Plan', params: { planId: id } };
    case 'reflections':
      return { name: 'Reflection', params: { reflectionId: id } };
    case 'signals':
      return { name: 'Signal', params: { signalId: id } };
    case 'songs':
      return { name: 'Song', params: { songId: id } };
    case 'vision-cards':
      return {
        name: 'Tabs',
        params: { screen: 'Plans', params: { segment: 'vision', visionCardId: id } },
      };
    case 'wish-items':
      return { name: 'Wish', params: { wishId: id } };
  }
}

/** Returns `route`, which must show a record with replies, opened at one of them. */
export function addCommentId({ name, params }: AppRoute, commentId: string | undefined): AppRoute {
  return { name, params: { ...params, commentId } } as AppRoute;
}
