import { createContext, useContext } from 'react';
import { Text as NativeText } from 'react-native';
import { typography, useColors } from '#src/components/theme';
import { OWN_TEXT_SCALE } from '#src/utils/device/input/textScale';

/** @import { TextProps } from 'react-native' */
/** @import { ColorName } from '#src/components/theme' */

/** True inside a plate, where all text takes the plate's lettering colour. */
export const OnPlateContext = createContext(false);

// Type that is already large grows less, so that an amount still fits a phone at the largest text setting.
/** @type {Partial<Record<keyof typeof typography, number>>} */
const MAX_GROWTH = { amount: 1.3, title: 1.5 };

/** @param {keyof typeof typography} variant @param {number} growth */
export function sizeOf(variant, growth) {
  const { fontSize, lineHeight } = typography[variant];
  const scale = Math.min(growth, MAX_GROWTH[variant] ?? growth);
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

/**
 * @param {TextProps & import('react').RefAttributes<NativeText> & {
 *   variant?: keyof typeof typography, color?: ColorName, align?: 'left' | 'center' | 'right', headingLevel?: 1 | 2 | 3,
 * }} props
 */
export function Text({ variant = 'body', color, align, headingLevel, style, ...props }) {
  const colors = useColors();
  const isOnPlate = useContext(OnPlateContext);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_GROWTH[variant]}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...props}
      style={[
        typography[variant],
        OWN_TEXT_SCALE > 1 && sizeOf(variant, Math.min(OWN_TEXT_SCALE, props.maxFontSizeMultiplier ?? Infinity)),
        { color: colors[color ?? (isOnPlate ? 'onPlate' : 'text')], textAlign: align },
        style,
      ]}
    />
  );
}

/**
 * A space that takes no room. In a control with a spoken label, it keeps two blocks of text from running together into
 * one word that the label does not contain.
 */
export const WordGap = () => <NativeText style={{ position: 'absolute' }}> </NativeText>;
