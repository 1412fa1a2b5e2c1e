import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { clamp } from "react-native-reanimated";

import {
  Icon,
  IconButton,
  playSelectionHaptic,
  Text,
  Touchable,
  useChangeAnnouncement,
  usePageWidth,
} from "@/components/ui";
import type { UpdateSongPrefs } from "@/hooks/useSongPrefs";
import { TRANSPOSE_OFFSET_RANGE } from "@/lib/limits";
import {
  CONTROL_HEIGHTS,
  createStylesHook,
  ICON_SIZES,
  MAX_FIXED_CONTROL_FONT_SCALE,
  MIN_TOUCH_TARGET,
  RADII,
} from "@/themes";

/** In points. On a narrower page the readout is the reset button, to leave room for the slider. */
const MIN_PAGE_WIDTH_FOR_RESET_BUTTON = 370;

function formatOffset(offset: number): string {
  return offset > 0 ? `+${offset}` : String(offset).replace("-", "−");
}

interface ReadoutProps {
  offset: number;
  soundingKey: string | null;
}

function Readout({ offset, soundingKey }: ReadoutProps): ReactElement {
  const { t } = useTranslation("sheet");
  const styles = useStyles();
  const textProps = { maxFontSizeMultiplier: MAX_FIXED_CONTROL_FONT_SCALE };
  const label = t("transpose.offset", { offset: formatOffset(offset) });
  useChangeAnnouncement(label);

  return (
    <View accessible accessibilityLabel={label} style={styles.readout}>
      <Text variant="bodyStrong" {...textProps}>
        {formatOffset(offset)}
      </Text>
      {soundingKey !== null && (
        <Text variant="caption" color="labelSecondary" {...textProps}>
          {soundingKey}
        </Text>
      )}
    </View>
  );
}

export function TransposeControl({
  onChange,
  ...readoutProps
}: ReadoutProps & { onChange: UpdateSongPrefs }): ReactElement {
  const { t } = useTranslation("sheet");
  const styles = useStyles();
  const hasResetButton = usePageWidth() >= MIN_PAGE_WIDTH_FOR_RESET_BUTTON;
  const { offset } = readoutProps;
  const { min, max } = TRANSPOSE_OFFSET_RANGE;

  function shiftOffset(step: number): void {
    playSelectionHaptic();
    onChange((prefs) => ({ transpose: clamp(prefs.transpose + step, min, max) }));
  }

  function resetOffset(): void {
    playSelectionHaptic();
    onChange({ transpose: 0 });
  }

  return (
    <View style={styles.control}>
      <IconButton
        icon={Minus}
        accessibilityLabel={t("transpose.down")}
        isDisabled={offset === min}
        onPress={() => shiftOffset(-1)}
      />
      {hasResetButton ? (
        <Readout {...readoutProps} />
      ) : (
        <Touchable
          accessibilityLabel={t("transpose.reset")}
          aria-valuetext={formatOffset(offset)}
          onPress={resetOffset}
          style={styles.resettableReadout}
        >
          <Readout {...readoutProps} />
          {offset !== 0 && <Icon icon={RotateCcw} size="sm" color="labelSecondary" />}
        </Touchable>
      )}
      <IconButton
        icon={Plus}
        accessibilityLabel={t("transpose.up")}
        isDisabled={offset === max}
        onPress={() => shiftOffset(1)}
      />
      {hasResetButton && (
        <IconButton
          icon={RotateCcw}
          color="labelSecondary"
          accessibilityLabel={t("transpose.reset")}
          isDisabled={offset === 0}
          onPress={resetOffset}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  control: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.controlFill,
  },
  readout: { alignItems: "center", minWidth: CONTROL_HEIGHTS.compact },
  resettableReadout: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    width: CONTROL_HEIGHTS.compact + ICON_SIZES.sm,
    height: MIN_TOUCH_TARGET,
  },
}));
