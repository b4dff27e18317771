import { API_URL } from './api.js';

export function initializeLookup(select) {
  const $select = window.jQuery(select).select2({
    width: '100%',
    placeholder: 'Search…',
    allowClear: !select.required,
    language: { noResults: () => `No ${select.dataset.lookup} found` },
    ajax: {
      url: `${API_URL}/options/${select.dataset.lookup}`,
      delay: 200,
      data: ({ term }) => ({ q: term }),
      processResults: (results) => ({ results }),
    },
  });
  // Select2 names its control after the selected option instead of the field.
  const combobox = select.nextElementSibling.querySelector('[role=combobox]');
  combobox.removeAttribute('aria-labelledby');
  combobox.setAttribute('aria-label', select.getAttribute('aria-label'));
  $select.on('select2:open', () => {
    document.querySelector('.select2-container--open .select2-search__field').focus();
  });
}

export function openLookup(select) {
  window.jQuery(select).select2('open');
}
