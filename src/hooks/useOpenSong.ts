import { useNavigation } from "@react-navigation/native";
import { Keyboard } from "react-native";

/** Returns the function that navigates to a song's sheet. */
export function useOpenSong(): (songRef: string) => void {
  const navigation = useNavigation();
  return (songRef) => {
    Keyboard.dismiss();
    navigation.navigate("Sheet", { songRef });
  };
}
