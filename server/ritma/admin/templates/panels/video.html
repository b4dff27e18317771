{% if item %}
  <section class="card gap-3" data-video-panel data-class-id="{{ item.id }}" data-max-mb="{{ max_video_upload_mb }}">
    <h2 class="m-0">Video</h2>
    <video controls preload="none" hidden></video>
    <p class="text-secondary m-0" data-summary>Loading…</p>
    <div class="notice tone-warning" data-warning hidden></div>
    <div data-progress hidden>
      <label class="form-label" for="video-progress" data-progress-label></label>
      <progress id="video-progress" class="progress" max="100" value="0"></progress>
    </div>
    <div class="notice tone-danger" role="alert" data-error hidden></div>
    <div class="notice tone-danger" role="alert" data-upload-error hidden></div>
    <div class="d-flex flex-wrap gap-2">
      <label class="btn btn-tonal flex-fill" data-choose>
        Upload a video
        <input class="visually-hidden" type="file" accept=".mp4,.m4v,.mov,.mkv,.webm" />
      </label>
      <button type="button" class="btn flex-fill" data-retry hidden>Try again</button>
      <button type="button" class="btn flex-fill" data-cancel hidden>Cancel upload</button>
    </div>
  </section>
{% else %}
  <section class="card">
    <h2>Video</h2>
    <p class="text-secondary m-0">Save the class as a draft, then upload its video here.</p>
  </section>
{% endif %}
