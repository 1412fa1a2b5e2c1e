import type { FilePicker, PickedFile } from "@/services/types";

function convertToPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export function createFakeFilePicker(): FilePicker {
  const input = Object.assign(document.createElement("input"), { type: "file", multiple: true });
  return {
    pickFiles: () =>
      new Promise((resolve) => {
        input.value = "";
        input.onchange = () => resolve(Array.from(input.files ?? [], convertToPickedFile));
        input.oncancel = () => resolve([]);
        input.click();
      }),
  };
}
