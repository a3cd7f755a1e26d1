import { useWindowDimensions } from 'react-native';
import { getTextScale, OWN_TEXT_SCALE } from '#src/utils/device/input/textScale';
import { unbroken } from '#src/utils/unbroken';
import { sizeOf, Text } from './Text';

/** Those of a plate on a page, which are wider than a sheet's. */
const MARGINS = 88;
const DIGIT_EMS = 0.54;
const SEPARATOR_EMS = 0.26;

/**
 * An amount or a phone number in the largest type, set smaller if that is what keeps it on one line.
 * @param {{ text: string, align?: 'center' }} props
 */
export function Figure({ text, align }) {
  const room = useWindowDimensions().width - MARGINS;
  const ems = [...text].reduce((total, sign) => total + (/[\s,.]/.test(sign) ? SEPARATOR_EMS : DIGIT_EMS), 0);
  const shrinking = Math.min(1, room / (ems * sizeOf('amount', getTextScale()).fontSize));
  const { fontSize, lineHeight } = sizeOf('amount', OWN_TEXT_SCALE);
  return (
    <Text variant="amount" align={align} style={{ fontSize: fontSize * shrinking, lineHeight: lineHeight * shrinking }}>
      {unbroken(text)}
    </Text>
  );
}
