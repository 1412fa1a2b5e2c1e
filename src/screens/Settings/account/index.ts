export { AccountActionsSection } from "./AccountActionsSection";
export { AccountSection } from "./AccountSection";
