import { device } from '#test/jest/device.js';

export const getLocales = () => [{ languageCode: device.locale, languageTag: device.locale }];
