// Props that make custom controls work from a keyboard. Phones give this to every accessible view.

/** @typedef {{ listId: string, isOpen: boolean, setIsOpen: (isOpen: boolean) => void }} DropDown */

/** @type {(onPress: (() => void) | undefined) => object} */
export const pressOnSpace = () => ({});

/** @type {(dropDown: DropDown) => object} */
export const comboboxProps = () => ({});

/** @type {(dropDown: DropDown) => object} */
export const listboxProps = () => ({});
