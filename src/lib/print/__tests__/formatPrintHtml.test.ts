import { getInstrumentSetup } from "@/lib/diagrams";
import { formatPrintHtml } from "@/lib/print";
import { parseSheet } from "@/lib/sheets";
import { COLORS } from "@/themes/colors";

function formatHtml(body, { title = "Low Tide", artist = "", isLeftHanded = false } = {}) {
  return formatPrintHtml(parseSheet(body), {
    title,
    artist,
    details: [],
    diagrams: {
      setup: getInstrumentSetup("guitar", "standard", "standard"),
      voicings: { definitions: [], pins: [] },
      orientation: "sideways",
      isLeftHanded,
    },
    palette: COLORS.light,
  });
}

function listFingersFromLeft(html) {
  const labels = [...html.matchAll(/<text x="([\d.]+)"[^>]*>(\d)</g)];
  return labels.sort((first, second) => first[1] - second[1]).map((label) => label[2]);
}

test.each([
  ["title", formatHtml("la", { title: "</title><img src=x> &amp;" })],
  ["artist", formatHtml("la", { artist: "<img src=x> &amp;" })],
  ["lyric", formatHtml("[G]la <img src=x> &amp;")],
  ["comment", formatHtml("{comment: la <img src=x> &amp;}")],
  ["right-to-left lyric", formatHtml("[G]סירה <img src=x> &amp;")],
])("markup in the %s stays text", (_name, html) => {
  expect(html).toContain("&lt;img src=x&gt; &amp;amp;");
  expect(html).not.toContain("<img");
});

test("each distinct chord has one diagram", () => {
  const html = formatHtml("[G]la [N.C.]la [C]la [G]la");

  expect(html.match(/(?<=<figcaption>)[^<]+/g)).toEqual(["G", "C"]);
});

test.each([
  [false, ["1", "2", "3"]],
  [true, ["3", "2", "1"]],
])("with isLeftHanded %s, the fingers of C read %j from the left", (isLeftHanded, expected) => {
  expect(listFingersFromLeft(formatHtml("[C]la", { isLeftHanded }))).toEqual(expected);
});

test("a line wider than the page wraps", () => {
  expect(formatHtml("tide ".repeat(20)).match(/class="row pair"/g)).toHaveLength(2);
});

test.each([
  [8, '<main class="two-columns">'],
  [9, "<main>"],
])("a line of %i four-letter words is set in %s", (wordCount, expected) => {
  expect(formatHtml("tide ".repeat(wordCount))).toContain(expected);
});

test("a Hebrew line runs from right to left", () => {
  expect(formatHtml("[Am]סירה [E]קטנה")).toContain('<div class="segments" dir="rtl">');
});
