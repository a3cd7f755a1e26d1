/** @import { DropDown } from './keyboard' */
/** @typedef {import('react').KeyboardEvent<HTMLElement>} KeyEvent */

/**
 * react-native-web presses only buttons on Space, where people also expect it of switches, radios and options.
 * @param {(() => void) | undefined} onPress
 */
export const pressOnSpace = (onPress) => ({
  onKeyDown(/** @type {KeyEvent} */ event) {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) onPress?.();
  },
});

/** @type {Partial<Record<string, (index: number) => number>>} */
const MOVES = {
  ArrowRight: (index) => index + 1,
  ArrowDown: (index) => index + 1,
  ArrowLeft: (index) => index - 1,
  ArrowUp: (index) => index - 1,
  Home: () => 0,
  End: () => -1,
};

/** @type {typeof import('./keyboard').chooseWithArrows} */
export const chooseWithArrows = ({ onlyMoves } = {}) => ({
  onKeyDown(/** @type {KeyEvent} */ event) {
    const move = MOVES[event.key];
    // With a modifier, an arrow is the browser's Back or Forward.
    if (!move || event.altKey || event.ctrlKey || event.metaKey) return;
    event.preventDefault();
    const members = [...event.currentTarget.children];
    const next = members.at(move(members.findIndex((member) => member === event.target)) % members.length);
    if (!(next instanceof HTMLElement) || next.ariaDisabled === 'true') return;
    next.focus();
    if (!onlyMoves) next.click();
  },
});

/** @type {typeof import('./keyboard').tabStop} */
export const tabStop = (isStop) => (isStop ? {} : { tabIndex: -1 });

/**
 * @param {string} listId
 * @param {number} step
 */
function moveThroughOptions(listId, step) {
  const options = [...(document.getElementById(listId)?.querySelectorAll('[role=option]') ?? [])];
  const next = options[options.findIndex((option) => option === document.activeElement) + step];
  if (next instanceof HTMLElement) next.focus();
}

export const focusCombobox = (/** @type {string} */ listId) => document.getElementById(`${listId}-box`)?.focus();

/** Escape closes on key-up, as a Sheet does, so that stopping it here leaves an enclosing sheet open. */
const closeOnEscape = (/** @type {DropDown} */ { listId, isOpen, setIsOpen }) => ({
  onKeyUp(/** @type {KeyEvent} */ event) {
    if (event.key !== 'Escape' || !isOpen) return;
    event.nativeEvent.stopImmediatePropagation();
    event.stopPropagation();
    setIsOpen(false);
    focusCombobox(listId);
  },
});

/** @param {DropDown} dropDown */
export function comboboxProps(dropDown) {
  const { listId, isOpen, setIsOpen } = dropDown;
  return {
    id: `${listId}-box`,
    role: 'combobox',
    'aria-controls': isOpen ? listId : undefined,
    ...closeOnEscape(dropDown),
    onKeyDownCapture(/** @type {KeyEvent} */ event) {
      if (event.key !== 'ArrowDown' && event.key !== ' ') return;
      event.preventDefault();
      if (isOpen) moveThroughOptions(listId, 1);
      else setIsOpen(true);
    },
  };
}

/** @param {DropDown} dropDown */
export const listboxProps = (dropDown) => ({
  id: dropDown.listId,
  role: 'listbox',
  ...closeOnEscape(dropDown),
  onKeyDown(/** @type {KeyEvent} */ event) {
    if (event.key !== 'ArrowDown' && event.key !== 'ArrowUp') return;
    event.preventDefault();
    moveThroughOptions(dropDown.listId, event.key === 'ArrowDown' ? 1 : -1);
  },
});
