/** Returns a local time during `hour` on the day `daysAgo` days before `now`. */
export function getPastInstant(now: Date, daysAgo: number, hour = 19): Date {
  const variedMinute = (daysAgo * 17) % 50;
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() - daysAgo, hour, variedMinute);
}
