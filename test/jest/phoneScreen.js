const ROLES = new Set(['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'combobox', 'option', 'menuitem']);

const roleOf = ({ type, props }) => (type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole));
const labelOf = ({ props }) => props['aria-label'] ?? props.accessibilityLabel;

/**
 * Reads and works the rendered tree as a screen reader would.
 * `current()` gives the testing library and React Native of the app's present run.
 */
export function phoneScreen(current) {
  function isHidden({ props }) {
    const { display } = current().reactNative.StyleSheet.flatten(props.style) ?? {};
    const isMuted = props.accessibilityElementsHidden || props.importantForAccessibility === 'no-hide-descendants';
    return props['aria-hidden'] || isMuted || display === 'none';
  }

  /** The native views under a node, in order. */
  function viewsIn(node, found = []) {
    if (typeof node === 'string') return found;
    const isView = typeof node.type === 'string';
    if (isView && isHidden(node)) return found;
    if (isView) found.push(node);
    for (const child of node.children) viewsIn(child, found);
    return found;
  }

  function textOf(node, isInText = false) {
    if (typeof node === 'string') return node;
    const isView = typeof node.type === 'string';
    if (isView && isHidden(node)) return '';
    const text = node.children.map((child) => textOf(child, isInText || node.type === 'Text')).join('');
    return isView && !isInText ? ` ${text} ` : text;
  }

  const root = () => current().library.screen.UNSAFE_root;

  function controlOf(view) {
    const { library } = current();
    const { props } = view;
    const { disabled, busy } = props.accessibilityState ?? {};
    const user = library.userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
    return {
      name: labelOf(view) ?? textOf(view),
      role: roleOf(view),
      value: props.value,
      isDisabled: Boolean(disabled || busy || props.readOnly || props.editable === false),
      press: () => user.press(view),
      fill: (text) => user.paste(view, text),
      async setDate(value) {
        await user.press(view);
        const picker = viewsIn(root()).find(({ type }) => type === 'DatePicker');
        // The phone's picker answers with a Date in the phone's own time zone.
        library.fireEvent(picker, 'confirm', new Date(value.includes('T') ? value : `${value}T00:00`));
      },
    };
  }

  return {
    text: () => [textOf(root()), ...viewsIn(root()).map(labelOf)].join(' '),
    controls() {
      const shown = viewsIn(root());
      const sheet = shown.findLast(({ type }) => type === 'Modal');
      const views = (sheet ? viewsIn(sheet) : shown).filter(
        (view) => view.type === 'TextInput' || ROLES.has(roleOf(view)),
      );
      return views.map(controlOf);
    },
  };
}
