const USUAL_FONT_SIZE = 16;

/** A browser's font-size setting does nothing to sizes given in pixels, as React Native's are. */
export const OWN_TEXT_SCALE = Math.max(
  1,
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE,
);

export const getTextScale = () => OWN_TEXT_SCALE;
