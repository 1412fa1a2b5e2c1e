/** The segmented control always requests the native animation driver, which only a phone has. */
const NATIVE_DRIVER_WARNING = "Animated: `useNativeDriver` is not supported";

export function filterBrowserWarnings(): void {
  const logWarning = console.warn;
  console.warn = (...values) => {
    if (!String(values[0]).startsWith(NATIVE_DRIVER_WARNING)) {
      logWarning(...values);
    }
  };
}
