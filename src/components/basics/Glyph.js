import { size as sizes, useColors } from '#src/components/theme';

/**
 * A decorative icon: the control or text beside it carries the meaning.
 * @param {{ icon: import('#src/components/theme').Icon, color?: import('#src/components/theme').ColorName, size?: number }} props
 */
export function Glyph({ icon: Shape, color = 'text', size = sizes.icon }) {
  return <Shape aria-hidden color={useColors()[color]} size={size} strokeWidth={1.9} style={{ flexShrink: 0 }} />;
}
