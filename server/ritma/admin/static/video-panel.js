import { fetchJson, isAbortError, sendMutation } from './api.js';
import { showDefaultImage } from './image-panel.js';
import { handleFileChoice, showMessage } from './panels.js';

const POLL_INTERVAL_MS = 1500;

function describeVideo(video) {
  return video
    ? `Ready · ${video.durationMin} min · ${video.sizeMb} MB download`
    : 'No video yet. Upload an MP4, MOV, MKV or WebM recording of 15 to 60 minutes.';
}

function describeProgress({ state, progressPercent }) {
  return {
    uploading: `Uploading: ${Math.floor(progressPercent)}%. Keep this page open.`,
    queued: 'Waiting to be processed. You can leave this page.',
    processing: `Processing: ${progressPercent}%. You can leave this page.`,
  }[state];
}

export function initializeVideoPanel(panel) {
  const classPath = `/classes/${panel.dataset.classId}`;
  const findElement = (name) => panel.querySelector(`[data-${name}]`);
  const player = panel.querySelector('video');
  let pollTimer;
  let transferController = null;

  function renderVideo(video) {
    showMessage(findElement('summary'), describeVideo(video));
    showMessage(findElement('warning'), video?.publicationProblem);
    if (!video || player.dataset.key === video.key) return;
    player.dataset.key = video.key;
    Object.assign(player, { src: video.url, poster: video.coverUrl, hidden: false });
    showDefaultImage(video.coverUrl);
  }

  function renderUpload(upload) {
    const progressText = upload && describeProgress(upload);
    findElement('progress').hidden = !progressText;
    showMessage(findElement('progress-label'), progressText);
    panel.querySelector('progress').value = upload?.progressPercent ?? 0;
    showMessage(findElement('error'), upload?.errorMessage);
    findElement('choose').hidden = upload?.state === 'uploading';
    findElement('retry').hidden = !upload?.canRetry;
    findElement('cancel').hidden = !upload;
  }

  function showError(error) {
    showMessage(findElement('error'), error.message);
  }

  async function refreshStatus() {
    clearTimeout(pollTimer);
    try {
      const { video, upload } = await fetchJson(`${classPath}/video`);
      renderVideo(video);
      if (transferController) return;
      renderUpload(upload);
      if (!upload || upload.state === 'failed') return;
    } catch (error) {
      showError(error);
    }
    pollTimer = setTimeout(refreshStatus, POLL_INTERVAL_MS);
  }

  async function uploadFile(file) {
    const onProgress = (progressPercent) => renderUpload({ state: 'uploading', progressPercent });
    transferController = new AbortController();
    const { signal } = transferController;
    showMessage(findElement('upload-error'), null);
    onProgress(0);
    try {
      await sendMutation('PUT', `${classPath}/upload`, { body: file, onProgress, signal });
    } finally {
      transferController = null;
      await refreshStatus();
    }
  }

  handleFileChoice(panel, {
    uploadFile,
    onError(error) {
      if (!isAbortError(error)) showMessage(findElement('upload-error'), error.message);
    },
  });
  findElement('retry').addEventListener('click', () => {
    sendMutation('POST', `${classPath}/upload/retry`).then(refreshStatus, showError);
  });
  findElement('cancel').addEventListener('click', () => {
    if (transferController) transferController.abort();
    else sendMutation('DELETE', `${classPath}/upload`).then(refreshStatus, showError);
  });
  refreshStatus();
}
