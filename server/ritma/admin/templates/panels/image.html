{% from "macros/fields.html" import field_messages %}
{% set field = form.new_image_key %}
{% set image_key = field.data or (item and item.image_key) %}
<section class="card" data-image-panel data-max-mb="{{ max_image_upload_mb }}">
  <h2>{{ field.label.text }}</h2>
  {{ field() }}
  <img class="image-preview" alt="{{ field.label.text }}" {% if image_key %}src="{{ build_image_url(image_key, 'small') }}"{% else %}hidden{% endif %} />
  <label class="btn btn-tonal">
    Choose a picture
    <input class="visually-hidden" type="file" accept="image/jpeg,image/png,image/webp" />
  </label>
  <p class="form-hint" role="status" data-progress>Uploading…</p>
  <p class="field-error" role="alert" data-error hidden></p>
  {{ field_messages(field) }}
</section>
