import { BackHandler } from 'react-native';

/**
 * Takes over Android's back button, outside a navigator.
 * @param {() => void} goBack
 * @returns {() => void} Gives it back.
 */
export function onBackButton(goBack) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    goBack();
    return true;
  });
  return () => subscription.remove();
}
