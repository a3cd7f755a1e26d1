// Props that make custom controls work from a keyboard. Phones give this to every accessible view.

/** @typedef {{ listId: string, isOpen: boolean, setIsOpen: (isOpen: boolean) => void }} DropDown */

/** @type {(onPress: (() => void) | undefined) => object} */
export const pressOnSpace = () => ({});

/**
 * The picker's TouchableOpacity does not pass `role` on.
 * @type {(dropDown: DropDown) => object}
 */
export const comboboxProps = () => ({ accessibilityRole: 'combobox' });

/** @type {(dropDown: DropDown) => object} */
export const listboxProps = () => ({});

/** @type {(listId: string) => void} */
export const focusCombobox = () => {};
