/** A browser's back button is the browser's own. */
export const onBackButton = () => () => {};
