// What metro.config.js gives the web build in place of the whole package.
// @ts-expect-error Only the package's root has types.
export { initReactI18next } from '../../../node_modules/react-i18next/dist/es/initReactI18next.js';
// @ts-expect-error Only the package's root has types.
export { useTranslation } from '../../../node_modules/react-i18next/dist/es/useTranslation.js';
