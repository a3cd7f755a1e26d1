/** In a browser, `performance.now()` counts from the request for the page. */
export const LAUNCH_TIME = 0;
