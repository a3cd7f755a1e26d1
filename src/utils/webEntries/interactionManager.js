// What metro.config.js gives the stack navigator in place of the whole of react-native-web.
export { InteractionManager } from 'react-native';
