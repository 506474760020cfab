import dayjs from 'dayjs';

/** Returns "Jan 9, 2027". */
export function formatDate(timestamp: string | number): string {
  return dayjs(timestamp).format('MMM D, YYYY');
}

/** Returns "5:04 PM". */
export function formatTime(timestamp: string | number): string {
  return dayjs(timestamp).format('h:mm A');
}
