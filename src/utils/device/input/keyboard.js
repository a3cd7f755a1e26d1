// Props that make custom controls work from a keyboard. Phones give this to every accessible view.

/** @typedef {{ listId: string, isOpen: boolean, setIsOpen: (isOpen: boolean) => void }} DropDown */

/** @type {(onPress: (() => void) | undefined) => object} */
export const pressOnSpace = () => ({});

/**
 * For a group of radios or tabs.
 * @type {(options?: { onlyMoves?: boolean }) => object}
 */
export const chooseWithArrows = () => ({});

/**
 * For each of its members: Tab stops at only one of them.
 * @type {(isStop: boolean) => object}
 */
export const tabStop = () => ({});

/**
 * The picker's TouchableOpacity does not pass `role` on.
 * @type {(dropDown: DropDown) => object}
 */
export const comboboxProps = () => ({ accessibilityRole: 'combobox' });

/** @type {(dropDown: DropDown) => object} */
export const listboxProps = () => ({});

/** @type {(listId: string) => void} */
export const focusCombobox = () => {};
