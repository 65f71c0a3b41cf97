const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** "1:30", or "1:02:05" from an hour on. */
export function formatClock(seconds: number): string {
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  const rest = twoDigits(Math.floor(seconds % 60));
  return hours > 0 ? `${hours}:${twoDigits(minutes)}:${rest}` : `${minutes}:${rest}`;
}

/** "40 s", "52 min" or "1 h 5 min". */
export function formatDuration(seconds: number): string {
  if (seconds < 60) return `${Math.floor(seconds)} s`;
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return `${minutes} min`;
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
}

/** Time held, which keeps its seconds below an hour: "95 s" or "4 min 10 s". */
export function formatHoldTime(seconds: number): string {
  if (seconds < 120) return `${seconds} s`;
  if (seconds >= 3600 || seconds % 60 === 0) return formatDuration(seconds);
  return `${Math.floor(seconds / 60)} min ${seconds % 60} s`;
}
