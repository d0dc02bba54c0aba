/** Formats `durationS`, rounded to the second, as m:ss, or as h:mm:ss from one hour. */
export function formatDuration(durationS: number): string {
  const totalS = Math.round(durationS);
  const hours = Math.floor(totalS / 3600);
  const minutes = Math.floor(totalS / 60) % 60;
  const secondsText = String(totalS % 60).padStart(2, '0');
  if (hours === 0) return `${minutes}:${secondsText}`;
  return `${hours}:${String(minutes).padStart(2, '0')}:${secondsText}`;
}
