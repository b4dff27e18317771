export function showMessage(element, message) {
  element.textContent = message ?? '';
  element.hidden = !message;
}

/** Calls `uploadFile` with each file chosen in `panel`, which is `aria-busy` until it settles. */
export function handleFileChoice(panel, { uploadFile, onError }) {
  const input = panel.querySelector('input[type=file]');
  const maxMegabytes = Number(panel.dataset.maxMb);

  input.addEventListener('change', async () => {
    const [file] = input.files;
    if (!file) return;
    // Without this, choosing the same file again fires no change event.
    input.value = '';
    if (file.size > maxMegabytes * 1_000_000) {
      onError(new Error(`That file is over ${maxMegabytes.toLocaleString()} MB.`));
      return;
    }
    panel.setAttribute('aria-busy', 'true');
    input.disabled = true;
    await uploadFile(file).catch(onError);
    input.disabled = false;
    panel.removeAttribute('aria-busy');
  });
}
