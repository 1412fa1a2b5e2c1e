import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { BottomSheetHost } from "@/components/ui";
import { CategoriesScreen } from "@/screens/Categories";
import { ChordsScreen } from "@/screens/Chords";
import { EditorScreen } from "@/screens/Editor";
import { NotesScreen } from "@/screens/Notes";
import { SettingsScreen } from "@/screens/Settings";
import { SheetScreen } from "@/screens/Sheet";
import { SignInScreen } from "@/screens/SignIn";
import { VideoScreen } from "@/screens/Video";
import { useTheme } from "@/themes";

import { HomeTabs } from "./HomeTabs";
import type { StackParamList } from "./routes";

const Stack = createNativeStackNavigator<StackParamList>();

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return {
    ...DefaultTheme,
    dark: scheme === "dark",
    colors: {
      primary: colors.labelPrimary,
      background: colors.background,
      card: colors.background,
      text: colors.labelPrimary,
      border: colors.separator,
      notification: colors.accent,
    },
  };
}

export function RootNavigator(): ReactElement {
  const theme = useNavigationTheme();

  return (
    <NavigationContainer theme={theme}>
      {/* No screen is a native modal, since iOS would draw it above bottom sheets and toasts. */}
      <BottomSheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
          <Stack.Screen name="Home" component={HomeTabs} />
          <Stack.Screen name="Sheet" component={SheetScreen} />
          <Stack.Screen name="Notes" component={NotesScreen} />
          <Stack.Screen name="Video" component={VideoScreen} />
          <Stack.Screen name="Categories" component={CategoriesScreen} />
          <Stack.Screen name="Chords" component={ChordsScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen
            name="Editor"
            component={EditorScreen}
            options={{ animation: "slide_from_bottom" }}
          />
        </Stack.Navigator>
      </BottomSheetHost>
    </NavigationContainer>
  );
}
