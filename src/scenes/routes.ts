import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {PlaybookKey} from 'data/playbook';
import type {SituationRecord} from 'domain/types';

export const EDITOR_TABS = ['house', 'calls', 'details'] as const;
export type EditorTab = (typeof EDITOR_TABS)[number];

export type RouteParameters = {
  SituationList: undefined;
  Editor: {situationId: string; initialTab?: EditorTab};
  /** Without `callId`, the form adds a call. */
  CallForm: {situationId: string; callId?: string};
  Analysis: {situationId: string};
  /** Plays a record that is not in the book. */
  UnsavedAnalysis: {record: SituationRecord};
  Playbook: undefined;
  PlaybookEntry: {entryKey: PlaybookKey};
  Settings: undefined;
  Brief: {situationId: string};
  Compare: {situationId: string};
};

export type Navigation = NativeStackNavigationProp<RouteParameters>;

export type SceneProps<RouteName extends keyof RouteParameters> =
  NativeStackScreenProps<RouteParameters, RouteName>;
