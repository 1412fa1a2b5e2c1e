import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import type { FilePicker } from "@/services/types";

export const filePicker: FilePicker = {
  async pickFiles() {
    // Any type can be picked, since ChordPro and OnSong files have no registered media type.
    const { assets } = await getDocumentAsync({ multiple: true });
    return (assets ?? []).map((asset) => {
      const file = new File(asset.uri);
      return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
    });
  },
};
