import { createMaterialTopTabNavigator } from "@react-navigation/material-top-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen, SkeletonRows, Text } from "@/components/ui";
import { FavoritesScreen } from "@/screens/Favorites";
import { HistoryScreen } from "@/screens/History";
import { MySongsScreen } from "@/screens/MySongs";
import { SearchScreen } from "@/screens/Search";
import {
  BORDER_WIDTH,
  createStylesHook,
  MAX_FIXED_CONTROL_FONT_SCALE,
  MIN_TOUCH_TARGET,
  RADII,
  SPACING,
} from "@/themes";

import { HomeHeader } from "./HomeHeader";
import type { TabParamList } from "./routes";

const Tabs = createMaterialTopTabNavigator<TabParamList>();

function renderTabLabel({
  focused,
  children,
}: {
  focused: boolean;
  children: string;
}): ReactElement {
  return (
    <Text
      variant="controlStrong"
      color={focused ? "labelPrimary" : "labelSecondary"}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_FIXED_CONTROL_FONT_SCALE}
    >
      {children}
    </Text>
  );
}

export function HomeTabs(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Screen>
      <HomeHeader />
      <Tabs.Navigator
        screenOptions={({ route }) => ({
          title: t(`tabs.${route.name}`),
          tabBarAccessibilityLabel: t(`tabs.${route.name}`),
          lazy: true,
          lazyPlaceholder: () => <SkeletonRows />,
          tabBarLabel: renderTabLabel,
          tabBarStyle: styles.bar,
          tabBarItemStyle: styles.item,
          tabBarIndicatorStyle: styles.indicator,
        })}
      >
        <Tabs.Screen name="Search" component={SearchScreen} />
        <Tabs.Screen name="Favorites" component={FavoritesScreen} />
        <Tabs.Screen name="MySongs" component={MySongsScreen} />
        <Tabs.Screen name="History" component={HistoryScreen} />
      </Tabs.Navigator>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    borderBottomWidth: BORDER_WIDTH,
    borderBottomColor: colors.separator,
    elevation: 0,
    shadowOpacity: 0,
    boxShadow: "none",
  },
  item: { minHeight: MIN_TOUCH_TARGET, padding: 0 },
  indicator: {
    height: 3 * BORDER_WIDTH,
    marginHorizontal: SPACING.xl,
    borderRadius: RADII.pill,
    backgroundColor: colors.labelPrimary,
  },
}));
