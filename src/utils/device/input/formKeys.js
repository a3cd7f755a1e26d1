import { AccessibilityInfo } from 'react-native';

/** @import { RefObject } from 'react' */
/** @import { ScrollView, Text, View } from 'react-native' */

/**
 * @typedef {{ view: RefObject<View | null>, errorText: RefObject<Text | null> }} Field
 * @typedef {{ frame: RefObject<ScrollView | null>, content: RefObject<View | null> }} Scroller
 */

const ROOM_ABOVE_FIELD = 16;

/**
 * What people expect of a form in a browser. On a phone, the return key only puts the keypad away.
 * @type {(submit: (() => void) | undefined) => import('react-native').TextInputProps}
 */
export const submitOnEnter = () => ({});

/**
 * Scrolls to the form's topmost error, and takes a screen reader there. It opens no keypad, which would cover the rest.
 * @param {{ view: unknown, fields: Set<Field>, scroller: Scroller | null }} form
 */
export async function focusFirstError({ fields, scroller }) {
  const content = scroller?.content.current;
  if (!content) return;
  /** @type {(field: Field) => Promise<Field & { y: number }>} */
  const locate = (field) =>
    new Promise((resolve) => field.view.current?.measureLayout(content, (_x, y) => resolve({ ...field, y })));
  const invalid = await Promise.all([...fields].filter(({ errorText }) => errorText.current).map(locate));
  const [first] = invalid.sort((a, b) => a.y - b.y);
  if (!first?.errorText.current) return;
  scroller.frame.current?.scrollTo({ y: Math.max(0, first.y - ROOM_ABOVE_FIELD) });
  AccessibilityInfo.sendAccessibilityEvent(first.errorText.current, 'focus');
}
