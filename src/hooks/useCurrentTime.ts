import { useEffect, useState } from "react";

import { useServices } from "./useServices";

/** The device's clock, read again every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const { getTime } = useServices();
  const [time, setTime] = useState(getTime);

  useEffect(() => {
    const timer = setInterval(() => setTime(getTime()), intervalMs);
    return () => clearInterval(timer);
  }, [getTime, intervalMs]);

  return time;
}
