export { isAudible } from "./level";
export { advanceScroll, startScroll, type ScrollProgress } from "./scrollProgress";
