export { formatDay } from '#domain/dateFormats.js';
