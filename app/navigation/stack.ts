import type { NavigatorScreenParams } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** The part of a question that a route opens at. */
export type QuestionFocus = { commentId?: string; shouldFocusAnswer?: boolean };

export type JournalFilter = 'all' | 'yourTurn' | 'unanswered' | 'loved';
export type JournalCriteria = { filter: JournalFilter; query: string };

export type PairingMode = 'create' | 'enter';

export type TabParamList = {
  Home: undefined;
  /** `newMemory` opens the editor with these values. */
  Memories: { newMemory: { title: string; happenedOn: string } } | undefined;
  /** `questionDate` is that of the latest tap on a notification or the widget. */
  Together:
    | ({ segment: 'question' | 'gratitude' | 'reflection'; questionDate?: string } & QuestionFocus)
    | undefined;
  /** `visionCardId` opens that card in the viewer. */
  Plans: { segment: 'vision' | 'wishlist' | 'fund' | 'future'; visionCardId?: string } | undefined;
  Me: undefined;
};

type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  UnsentChanges: undefined;
  LostChanges: undefined;

  Welcome: { email: string } | undefined;
  CodeEntry: { email: string };
  PasswordSignIn: { email: string };
  ProfileSetup: undefined;
  /** The params hold the form, because a change of language remounts the screen. */
  Pairing: { mode?: PairingMode; code?: string; startDate?: string | null } | undefined;

  Dates: undefined;
  WidgetHelp: undefined;
  Signal: { signalId: string };
  RecentSignals: undefined;
  CheckIn: { checkInId: string; commentId?: string };
  CheckIns: undefined;
  Activity: undefined;

  Memory: { memoryId: string; photoIndex?: number; commentId?: string };
  PhotoImport: undefined;
  /** `yearNumber` counts from 1, and defaults to the current year of the relationship. */
  OurYear: { yearNumber: number } | undefined;

  AskQuestion: undefined;
  /** `journal` selects the questions that Previous and Next lead to. */
  Question: { questionId: string; questionDate: string; journal?: JournalCriteria } & QuestionFocus;
  QuestionHistory: undefined;
  QuestionPack: { packId: string };
  Gratitude: { gratitudeId: string; commentId?: string };
  Reflection: { reflectionId: string; commentId?: string };

  Goal: { fundId: string };
  Plan: { planId: string };
  Playlist: undefined;
  Song: { songId: string };
  Wish: { wishId: string };

  About: undefined;
  Account: undefined;
  Appearance: undefined;
  DeleteAccount: undefined;
  Devices: undefined;
  EditProfile: undefined;
  Export: undefined;
  Language: undefined;
  Password: undefined;
  Privacy: undefined;
  Unpair: undefined;

  NotificationSettings: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export const Stack = createNativeStackNavigator<StackParamList>();
