import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";

/**
 * A list cell without FlashList's `onLayout`, which throws when its event arrives after a reflow
 * has removed the row. Rows resize only when the list renders, and the list measures them then.
 */
export function RowCell(props: ComponentProps<typeof View>): ReactElement {
  return <View {...props} onLayout={undefined} collapsable={false} />;
}
