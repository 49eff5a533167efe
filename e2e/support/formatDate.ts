/** `2026-09-11` → `2026/09/11`, as the app shows a date. */
export function formatDate(date) {
  return date.replaceAll('-', '/');
}
