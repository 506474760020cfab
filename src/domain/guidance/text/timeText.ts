const AGE_UNITS = [
  {label: 'd', durationMs: 86_400_000},
  {label: 'h', durationMs: 3_600_000},
  {label: 'min', durationMs: 60_000},
  {label: 's', durationMs: 1000},
];
const JUST_NOW_MS = 5000;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns m:ss, or h:mm:ss from one hour. */
export function formatDuration(durationSeconds: number): string {
  const totalSeconds = Math.round(durationSeconds);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** Returns "just now", "12 s ago", "3 min ago", "2 h ago" or "5 d ago". */
export function formatPositionAge(ageMs: number): string {
  const unit = AGE_UNITS.find(({durationMs}) => ageMs >= durationMs);
  if (!unit || ageMs < JUST_NOW_MS) {
    return 'just now';
  }
  return `${Math.floor(ageMs / unit.durationMs)} ${unit.label} ago`;
}
