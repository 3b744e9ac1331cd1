const DAY_MS = 86_400_000;

/** "348", "1.2K", "3.4M". */
export function formatCompactCount(count: number): string {
  if (count < 1000) return String(count);
  return count < 1_000_000 ? `${Math.floor(count / 100) / 10}K` : `${Math.floor(count / 100_000) / 10}M`;
}

/** "1 bid", "1,200 bids". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** "0:04" below an hour, then "2h 10m", then "3d 4h". */
export function formatTimeLeft(totalSec: number): string {
  const totalMinutes = Math.floor(totalSec / 60);
  const totalHours = Math.floor(totalMinutes / 60);
  if (totalHours >= 24) return `${Math.floor(totalHours / 24)}d ${totalHours % 24}h`;
  if (totalHours >= 1) return `${totalHours}h ${totalMinutes % 60}m`;
  return `${totalMinutes}:${String(totalSec % 60).padStart(2, '0')}`;
}

/** "Jan 6", with the year unless it is the current one. */
export function formatDate(time: string | Date): string {
  const date = new Date(time);
  const year = date.getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString('en-US', { month: 'short', day: 'numeric', year });
}

/** "9:00 PM". */
export function formatTime(time: string | Date): string {
  return new Date(time).toLocaleTimeString('en-US', { hour: 'numeric', minute: '2-digit' });
}

/** "9:00:07.042 PM". */
export function formatPreciseTime(time: string | Date): string {
  const date = new Date(time);
  const milliseconds = String(date.getMilliseconds()).padStart(3, '0');
  return date.toLocaleTimeString('en-US').replace(/:\d\d:\d\d/, `$&.${milliseconds}`);
}

/** "Today", "Tomorrow", "Fri" within the coming week, or the date. */
export function formatDay(time: string | Date): string {
  const dayOffset = Math.round(
    (new Date(time).setHours(0, 0, 0, 0) - new Date().setHours(0, 0, 0, 0)) / DAY_MS,
  );
  if (dayOffset === 0) return 'Today';
  if (dayOffset === 1) return 'Tomorrow';
  return dayOffset > 1 && dayOffset < 7
    ? new Date(time).toLocaleDateString('en-US', { weekday: 'short' })
    : formatDate(time);
}

/** "Today 9:00 PM". */
export function formatDayAndTime(time: string | Date): string {
  return `${formatDay(time)} ${formatTime(time)}`;
}

/** "★ 4.9 (812)", or "New seller" without ratings. */
export function formatRating({ rating, ratingCount }: { rating: number; ratingCount: number }): string {
  return ratingCount === 0 ? 'New seller' : `★ ${rating.toFixed(1)} (${formatCompactCount(ratingCount)})`;
}

/** "PSA 9 · Free shipping". Absent facts are left out. */
export function joinFacts(facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** Shortens `text` to `maxLength` code points, for a label whose end must stay visible. */
export function truncateText(text: string, maxLength: number): string {
  const characters = Array.from(text);
  return characters.length > maxLength
    ? `${characters
        .slice(0, maxLength - 1)
        .join('')
        .trimEnd()}…`
    : text;
}
