import type { components } from './generated-types';

export type Schemas = components['schemas'];

export type Couple = Schemas['CoupleRead'];
export type DailyQuestion = Schemas['DailyQuestionRead'];
export type ErrorCode = Schemas['ErrorBody']['code'];
export type Member = Schemas['MemberRead'];
export type SyncPage = Schemas['SyncPage'];
export type User = Schemas['UserRead'];
export type UnseenItem = Schemas['UnseenItemRead'];
export type SeenCollection = UnseenItem['collection'];
