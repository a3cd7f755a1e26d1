import { Platform } from 'react-native';

export const getVersion = () => '1.0.0';
export const getSystemVersion = () => (Platform.OS === 'ios' ? '18.4' : '15');
export const getModel = () => (Platform.OS === 'ios' ? 'iPhone SE' : 'moto g(60)™');
