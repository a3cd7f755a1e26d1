import { PixelRatio } from 'react-native';

/** How much larger than usual the person has asked text to be. */
export const getTextScale = () => PixelRatio.getFontScale();

/** The part of that which the app must apply to its font sizes. A phone applies all of it. @type {number} */
export const OWN_TEXT_SCALE = 1;
