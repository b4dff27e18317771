import { fetchCsrfToken } from './api.js';
import { initializeImagePanel } from './image-panel.js';
import { initializeLookup } from './lookup.js';
import { showMessage } from './panels.js';
import { initializeRowList } from './row-list.js';
import { initializeVideoPanel } from './video-panel.js';

const form = document.getElementById('content-form');
const deleteForm = document.getElementById('delete-form');
const submitError = document.getElementById('submit-error');

function formatLocalInputValue(date) {
  const offsetMs = date.getTimezoneOffset() * 60_000;
  return new Date(date - offsetMs).toISOString().slice(0, 'YYYY-MM-DDTHH:mm'.length);
}

function initializeSchedule(container) {
  const timestampInput = container.querySelector('input[type=hidden]');
  const localInput = container.querySelector('input[type=datetime-local]');
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  container.querySelector('[data-time-zone]').textContent = timeZone.replaceAll('_', ' ');
  const storedTime = new Date(timestampInput.value);
  if (!Number.isNaN(storedTime.getTime())) localInput.value = formatLocalInputValue(storedTime);
  localInput.addEventListener('input', () => {
    timestampInput.value = new Date(localInput.value).toJSON() ?? '';
  });
}

function serializeForm() {
  return new URLSearchParams(new FormData(form)).toString();
}

function isUploading() {
  return form.querySelector('[aria-busy=true]') !== null;
}

form.querySelectorAll('[data-lookup]').forEach(initializeLookup);
form.querySelectorAll('[data-row-list]').forEach(initializeRowList);
form.querySelectorAll('[data-schedule]').forEach(initializeSchedule);
form.querySelectorAll('[data-image-panel]').forEach(initializeImagePanel);
form.querySelectorAll('[data-video-panel]').forEach(initializeVideoPanel);

const savedValues = 'unsaved' in form.dataset ? null : serializeForm();
let isSubmitting = false;

/** Checks the session and the connection first, so that a failure keeps the typed text. */
async function submitForm(targetForm) {
  if (isSubmitting) return;
  isSubmitting = true;
  try {
    if (isUploading()) throw new Error('Wait for the upload to finish, then try again.');
    targetForm.elements.csrf_token.value = await fetchCsrfToken();
    targetForm.submit();
  } catch (error) {
    isSubmitting = false;
    showMessage(submitError, error.message);
    submitError.scrollIntoView({ block: 'center' });
  }
}

form.addEventListener('submit', (event) => {
  event.preventDefault();
  submitForm(form);
});

deleteForm?.addEventListener('submit', (event) => {
  event.preventDefault();
  if (window.confirm(deleteForm.dataset.confirmation)) submitForm(deleteForm);
});

window.addEventListener('beforeunload', (event) => {
  if (!isSubmitting && (isUploading() || serializeForm() !== savedValues)) event.preventDefault();
});

window.addEventListener('pageshow', () => {
  isSubmitting = false;
});
