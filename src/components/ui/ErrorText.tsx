import type { ReactElement } from "react";
import type { StyleProp, TextStyle } from "react-native";

import { useAnnouncement } from "./announcements";
import { Text } from "./Text";

interface ErrorTextProps {
  message: string;
  align?: "center";
  style?: StyleProp<TextStyle>;
}

export function ErrorText({ message, ...textProps }: ErrorTextProps): ReactElement {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="detail" color="negative" {...textProps}>
      {message}
    </Text>
  );
}
