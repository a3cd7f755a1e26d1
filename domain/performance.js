export const PERFORMANCE_DAYS_KEPT = 90;
export const DEFAULT_SUMMARY_DAYS = 30;
export const MAX_EVENTS_PER_REPORT = 50;
export const MAX_DURATION_MS = 120_000;

// A report has no free text, which is how it stays clear of personal details.
export const CODE_NAME_PATTERN = '^[A-Za-z]{1,40}$';
export const CODE_PLACE_PATTERN = '[\\w.-]{1,80}\\.(?:js|jsbundle|bundle):\\d{1,8}:\\d{1,9}';
export const DEVICE_FACT_CHARACTERS = '\\w .,()+-';
export const MAX_DEVICE_FACT_LENGTH = 40;
