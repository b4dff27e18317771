import { sendMutation } from './api.js';
import { handleFileChoice, showMessage } from './panels.js';

function showPreview(preview, url) {
  preview.src = url;
  preview.hidden = false;
}

export function showDefaultImage(url) {
  const emptyPreview = document.querySelector('.image-preview[hidden]');
  if (emptyPreview) showPreview(emptyPreview, url);
}

export function initializeImagePanel(panel) {
  const errorMessage = panel.querySelector('[data-error]');
  handleFileChoice(panel, {
    async uploadFile(file) {
      showMessage(errorMessage, null);
      const image = await sendMutation('POST', '/images', { body: file });
      panel.querySelector('input[type=hidden]').value = image.imageKey;
      showPreview(panel.querySelector('.image-preview'), image.url);
    },
    onError: (error) => showMessage(errorMessage, error.message),
  });
}
