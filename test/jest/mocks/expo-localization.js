import { device } from '../device.js';

export const getLocales = () => [{ languageCode: device.locale, languageTag: device.locale }];
