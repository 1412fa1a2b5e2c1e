import type { Printer } from "@/services/types";

/** Prints from a hidden frame, which keeps the last document for the end-to-end tests to read. */
export function createFakePrinter(): Printer {
  const frame = Object.assign(document.createElement("iframe"), {
    title: "Printed document",
    hidden: true,
  });
  return {
    printHtml: (html) =>
      new Promise((resolve) => {
        frame.onload = () => {
          frame.contentWindow?.print();
          resolve();
        };
        frame.srcdoc = html;
        document.body.append(frame);
      }),
  };
}
