/** The value of a date field that holds something else than a date, such as 31 November or a day with no year. */
export const UNREADABLE_DATE = 'unreadable';
