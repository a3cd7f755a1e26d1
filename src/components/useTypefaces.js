import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { useFonts } from 'expo-font';
import { fonts } from './theme';

const FILES = {
  [fonts.regular]: Barlow_400Regular,
  [fonts.strong]: Barlow_600SemiBold,
  [fonts.display]: BarlowSemiCondensed_600SemiBold,
};

/** Whether text can be drawn: the typefaces have loaded, or never will. */
export function useTypefaces() {
  const [areLoaded, error] = useFonts(FILES);
  return areLoaded || !!error;
}
