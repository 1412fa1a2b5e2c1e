export * from "./tunings";
export * from "./types";
