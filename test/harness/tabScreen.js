const ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'combobox', 'option', 'menuitem'];
const CONTROLS = ['a[href]', 'button', 'input', 'textarea', ...ROLES.map((role) => `[role=${role}]`)].join();
const REACH_TIMEOUT_MS = 5000;

/** Runs in the page: what a screen reader would find there, in order. An open dialog shuts out the other controls. */
function readPage(selector) {
  const isPerceived = (element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true], [inert]');
  const textOf = (node) => {
    if (node.nodeType === node.TEXT_NODE) return node.data;
    if (node.nodeType !== node.ELEMENT_NODE || node.matches('[aria-hidden=true], [inert], script, noscript')) return '';
    const { display, visibility } = window.getComputedStyle(node);
    if (display === 'none' || visibility === 'hidden') return '';
    const text = [...node.childNodes].map(textOf).join('');
    return display === 'inline' ? text : ` ${text} `;
  };

  const dialog = [...document.querySelectorAll('[aria-modal=true]')].filter(isPerceived).at(-1) ?? document.body;
  const labels = [...document.querySelectorAll('[aria-label]')].filter(isPerceived).map(({ ariaLabel }) => ariaLabel);
  const controls = [...document.querySelectorAll(selector)].flatMap((element, index) => {
    if (!dialog.contains(element) || !isPerceived(element)) return [];
    const name = element.ariaLabel ?? element.labels?.[0]?.textContent ?? textOf(element);
    const role = element.matches('input, textarea') ? 'textbox' : (element.role ?? 'button');
    const isDisabled = Boolean(
      element.disabled || element.readOnly || element.matches('[aria-disabled=true], [aria-busy=true]'),
    );
    element.dataset.control ??= `${performance.now()}-${index}`;
    return [{ id: element.dataset.control, name, role, isDisabled, value: element.value }];
  });
  return { text: `${textOf(document.body)} ${labels.join(' ')}`, controls };
}

/** Reads and works the page that `currentPage()` gives. */
export function tabScreen(currentPage) {
  const read = () => currentPage().evaluate(readPage, CONTROLS);

  function withActions(control) {
    const locator = currentPage().locator(`[data-control="${control.id}"]`);
    async function fill(text) {
      await locator.fill(text);
      await locator.blur();
    }
    return {
      ...control,
      reach: () => locator.click({ trial: true, timeout: REACH_TIMEOUT_MS }),
      press: () => locator.click({ noWaitAfter: true }),
      fill,
      setDate: fill,
    };
  }

  return { text: async () => (await read()).text, controls: async () => (await read()).controls.map(withActions) };
}
