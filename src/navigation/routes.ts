import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParamList = {
  Search: undefined;
  Favorites: undefined;
  MySongs: undefined;
  History: undefined;
};

export type StackParamList = {
  Home: NavigatorScreenParams<TabParamList> | undefined;
  Sheet: { songRef: string };
  Notes: { songRef: string; songTitle: string };
  Video: { videoId: string; songTitle: string };
  /** `userSongId` names a song or a draft. Without it, a new song starts with `initialTitle`. */
  Editor: { userSongId?: string; initialTitle?: string };
  Categories: undefined;
  Chords: undefined;
  Settings: undefined;
  SignIn: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
