import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type MeetingSegment = 'agenda' | 'notes' | 'tasks' | 'files';

export interface MeetingFormParams {
  meetingId?: string;
  templateId?: string;
  previousMeetingId?: string;
}

export type TabParamList = {
  Meetings: undefined;
  Tasks: undefined;
  Templates: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  SignUp: { email?: string } | undefined;
  ResetPassword: { email?: string } | undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** next: the MeetingForm parameters to continue with after a trial or purchase. */
  Upgrade: { next?: MeetingFormParams } | undefined;
  MeetingForm: MeetingFormParams | undefined;
  Meeting: {
    meetingId: string;
    segment?: MeetingSegment;
    /** Opens the keyboard on the notes segment. */
    focusesComposer?: boolean;
    noteId?: string;
    agendaItemId?: string;
  };
  Minutes: { meetingId: string; versionId?: string; approvingMeetingId?: string };
  Task: { taskId: string };
  NewTask: undefined;
  TemplateForm: { templateId?: string } | undefined;
  Search: undefined;
  UnsavedWrites: undefined;
  Profile: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Team: undefined;
  Categories: { kind: 'project' | 'department' };
  TimeZone: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type StackNavigation = NativeStackNavigationProp<RootStackParamList>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation().
    interface RootParamList extends RootStackParamList {}
  }
}
