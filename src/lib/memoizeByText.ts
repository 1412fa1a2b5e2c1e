const MAX_CACHE_SIZE = 2000;

/** Caches the results of `parseText`. A full cache is emptied, so that its memory stays bounded. */
export function memoizeByText<Result extends object | null>(
  parseText: (text: string) => Result,
): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    const cachedResult = results.get(text);
    if (cachedResult !== undefined) return cachedResult;
    if (results.size >= MAX_CACHE_SIZE) results.clear();
    const result = parseText(text);
    results.set(text, result);
    return result;
  };
}
