import { useFocusEffect } from "@react-navigation/native";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppStateChange } from "@/hooks/useAppStateChange";
import { useServices } from "@/hooks/useServices";

/** Returns the function that names a day, relative to when the screen last came into view. */
export function useFormatDay(): (time: number) => string {
  const { t } = useTranslation("history");
  const { getTime } = useServices();
  const [currentTime, setCurrentTime] = useState(getTime);
  const updateCurrentTime = useCallback(() => setCurrentTime(getTime()), [getTime]);
  useFocusEffect(updateCurrentTime);
  useAppStateChange(updateCurrentTime);

  return function formatDay(time) {
    const ageInDays = differenceInCalendarDays(currentTime, time);
    if (ageInDays === 0) {
      return t("today");
    }
    if (ageInDays === 1) {
      return t("yesterday");
    }
    const patternName = isSameYear(currentTime, time) ? "thisYear" : "otherYear";
    return format(time, t(`datePatterns.${patternName}`));
  };
}
