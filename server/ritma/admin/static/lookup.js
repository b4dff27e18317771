import { fetchJson, isAbortError } from './api.js';
import { copyFieldAttributes, observeResults } from './lookup-accessibility.js';

const SEARCH_DELAY_MS = 200;

function buildOptions(select) {
  const kind = select.dataset.lookup;
  let errorMessage;

  // Select2's own transport treats a network failure as an abort, and shows "Searching…" forever.
  function fetchResults({ data }, onSuccess, onFailure) {
    const controller = new AbortController();
    const path = `/options/${kind}?${new URLSearchParams(data)}`;
    fetchJson(path, { signal: controller.signal }).then(onSuccess, (error) => {
      if (isAbortError(error)) return;
      errorMessage = error.message;
      onFailure();
    });
    return controller;
  }

  return {
    width: '100%',
    placeholder: 'Search…',
    allowClear: !select.required,
    selectionCssClass: 'form-select',
    dropdownParent: window.jQuery(select.closest('main')),
    language: { noResults: () => `No ${kind} found`, errorLoading: () => errorMessage },
    ajax: {
      delay: SEARCH_DELAY_MS,
      data: ({ term = '' }) => ({ q: term }),
      transport: fetchResults,
      processResults: (results) => ({ results }),
    },
  };
}

export function initializeLookup(select) {
  const $select = window.jQuery(select).select2(buildOptions(select));
  const combobox = select.nextElementSibling.querySelector('[role=combobox]');
  copyFieldAttributes(select, combobox);
  $select.on('select2:open', () => {
    const listbox = document.getElementById(combobox.getAttribute('aria-owns'));
    const searchbox = listbox.closest('.select2-dropdown').querySelector('[role=searchbox]');
    const observer = observeResults({ combobox, listbox, searchbox });
    $select.one('select2:close', () => observer.disconnect());
    searchbox.focus();
  });
}

export function openLookup(select) {
  window.jQuery(select).select2('open');
}
