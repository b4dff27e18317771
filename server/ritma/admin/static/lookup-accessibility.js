/** Select2 names its control after the selected option, and omits the field's errors. */
export function copyFieldAttributes(select, combobox) {
  combobox.removeAttribute('aria-labelledby');
  for (const name of ['aria-label', 'aria-describedby', 'aria-invalid']) {
    combobox.setAttribute(name, select.getAttribute(name));
  }
}

/** Select2 gives remote options no id, so screen readers cannot announce the highlighted one. */
function updateActiveDescendant(listbox, controls) {
  listbox.querySelectorAll('[role=option]').forEach((option, index) => {
    option.id = `${listbox.id}-${index}`;
  });
  const activeOption =
    listbox.querySelector('[aria-selected=true]') ?? listbox.querySelector('[role=option]');
  for (const control of controls) {
    if (activeOption) control.setAttribute('aria-activedescendant', activeOption.id);
    else control.removeAttribute('aria-activedescendant');
  }
}

/** Select2 inserts its messages as alerts, but a listbox can contain only options. */
function convertMessageToOption(listbox) {
  const message = listbox.querySelector('[role=alert]');
  message?.setAttribute('role', 'option');
  message?.setAttribute('aria-disabled', 'true');
}

export function observeResults({ combobox, listbox, searchbox }) {
  listbox.setAttribute('aria-label', 'Results');
  const observer = new MutationObserver(() => {
    convertMessageToOption(listbox);
    updateActiveDescendant(listbox, [combobox, searchbox]);
  });
  observer.observe(listbox, { childList: true, subtree: true, attributeFilter: ['aria-selected'] });
  return observer;
}
