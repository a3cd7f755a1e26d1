import Constants from 'expo-constants';

/** The portal's address, fixed when the app is built. Everything else is read from the server. */
export const getServerUrl = () => String(Constants.expoConfig?.extra?.serverUrl);
