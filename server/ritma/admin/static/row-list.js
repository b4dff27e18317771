import { initializeLookup, openLookup } from './lookup.js';

let addedRowCount = 0;

/** WTForms orders rows by the index in their field names, such as `sessions-3-week`. */
function renumberRows(list) {
  [...list.children].forEach((row, index) => {
    for (const control of row.querySelectorAll('[name]')) {
      control.name = control.name.replace(/-\w+-/, `-${index}-`);
    }
  });
}

function appendRow(list, template) {
  const previousControl = list.lastElementChild?.querySelector('[data-inherit]');
  addedRowCount += 1;
  list.insertAdjacentHTML(
    'beforeend',
    template.innerHTML.replaceAll('-blank-', `-added${addedRowCount}-`),
  );
  const row = list.lastElementChild;
  if (previousControl) row.querySelector('[data-inherit]').value = previousControl.value;
  const lookup = row.querySelector('[data-lookup]');
  initializeLookup(lookup);
  openLookup(lookup);
}

/** Moves the focus first, because removing the focused button would return it to the page. */
function removeRow(row, container) {
  const nextButton = row.nextElementSibling?.querySelector('[data-row-action=remove]');
  (nextButton ?? container.querySelector('[data-row-action=add]')).focus();
  row.remove();
}

export function initializeRowList(container) {
  const list = container.querySelector('ol');
  const actions = {
    add: () => appendRow(list, container.querySelector('template')),
    up: (row) => row.previousElementSibling && row.after(row.previousElementSibling),
    down: (row) => row.nextElementSibling && row.before(row.nextElementSibling),
    remove: (row) => removeRow(row, container),
  };
  container.addEventListener('click', (event) => {
    const button = event.target.closest('[data-row-action]');
    if (!button) return;
    actions[button.dataset.rowAction](button.closest('li'));
    renumberRows(list);
  });
}
