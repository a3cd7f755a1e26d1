import { createContext, useMemo, useRef } from 'react';
import { ScrollView } from 'react-native';

/** The enclosing Scroller, for what has to bring itself into view. */
export const ScrollerContext = createContext(
  /** @type {import('#src/utils/device/input/formKeys').Scroller | null} */ (null),
);

/**
 * The scrolling part of a page or sheet.
 * @param {import('react-native').ScrollViewProps} props
 */
export function Scroller({ children, ...props }) {
  const frame = useRef(null);
  const content = /** @type {import('react').RefObject<import('react-native').View>} */ (
    useRef(/** @type {unknown} */ (null))
  );
  const scroller = useMemo(() => ({ frame, content }), [content]);
  return (
    <ScrollView ref={frame} innerViewRef={content} tabIndex={0} keyboardShouldPersistTaps="handled" {...props}>
      <ScrollerContext value={scroller}>{children}</ScrollerContext>
    </ScrollView>
  );
}
