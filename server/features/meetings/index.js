import { routes } from './routes.js';

export { findMeetingsBetween, selectMeetings } from './queries.js';
export { countMeetingsNear, nextMeetingOf } from './summary.js';

/** @type {import('#server/features/index.js').Feature} */
export default { routes: [routes] };
