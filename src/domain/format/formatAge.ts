import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

dayjs.extend(relativeTime);

const JUST_NOW_SECONDS = 3;

/** Returns "just now", "12 s ago", "5 minutes ago" or "14 days ago". */
export function formatAge(timestamp: string | number, nowMs: number): string {
  const ageSeconds = dayjs(nowMs).diff(timestamp, 'second');
  if (ageSeconds < JUST_NOW_SECONDS) {
    return 'just now';
  }
  return ageSeconds < 60 ? `${ageSeconds} s ago` : dayjs(timestamp).from(nowMs);
}
