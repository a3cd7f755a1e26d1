/**
 * A browser cannot reach the calendar, but the calendar opens the server's .ics file.
 * @type {import('./calendar').AddToCalendar}
 */
export async function addToCalendar(_event, downloadFile) {
  await downloadFile();
  return 'downloaded';
}
