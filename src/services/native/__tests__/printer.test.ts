import { printAsync } from "expo-print";

import { printer } from "../printer";

jest.mock("expo-print", () => ({ printAsync: jest.fn() }));

function rejectNextPrint(code: string): void {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

test("resolves when the user cancels the dialog", async () => {
  rejectNextPrint("ERR_PRINT_INCOMPLETE");

  await expect(printer.printHtml("<p>G</p>")).resolves.toBeUndefined();
});

test("rejects when the print job fails", async () => {
  rejectNextPrint("ERR_PRINTING_JOB_FAILED");

  await expect(printer.printHtml("<p>G</p>")).rejects.toThrow("ERR_PRINTING_JOB_FAILED");
});

test("prints at 100% regardless of the system text size", async () => {
  await printer.printHtml("<p>G</p>");

  expect(printAsync).toHaveBeenLastCalledWith(expect.objectContaining({ textZoom: 100 }));
});
