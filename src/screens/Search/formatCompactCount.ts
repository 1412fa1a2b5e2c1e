const THOUSAND = 1000;

/** 812 gives "812", 2140 gives "2.1k" and 48,200 gives "48k". Hermes lacks compact notation on iOS. */
export function formatCompactCount(count: number): string {
  if (count < THOUSAND) {
    return String(count);
  }
  const thousands = Number((count / THOUSAND).toPrecision(2));
  return thousands < THOUSAND ? `${thousands}k` : `${thousands / THOUSAND}M`;
}
