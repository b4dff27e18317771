.form-columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 340px;
  gap: 16px;
}
.form-columns > .card {
  grid-column: 1 / -1;
}
.form-column {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.form-label,
.form-check-label,
.row-headings,
.meal-grid th {
  color: var(--text-strong);
  font-weight: 600;
}
.form-control,
.form-select,
.select2-container--default .select2-selection--single {
  min-height: var(--control-height);
  border: 1px solid var(--outline);
  border-radius: var(--radius-control);
  box-shadow: none;
}
.form-control:focus,
.form-select:focus,
.select2-container--default .select2-selection--single:focus {
  border-color: var(--brand);
  outline: 1px solid var(--brand);
  box-shadow: none;
}
.form-control[aria-invalid='true'],
.form-select[aria-invalid='true'],
[aria-invalid='true'] + .select2 .select2-selection {
  border: 2px solid var(--error);
}
.form-control::placeholder,
.select2-container--default .select2-selection--single .select2-selection__placeholder {
  color: var(--text-subtle);
}
.form-check-input {
  border-color: var(--outline);
}
.chip .form-check-input[type='checkbox'] {
  margin: 0;
  border-radius: 6px;
}
.form-hint,
.field-error,
.form-control + .form-hint {
  margin: 6px 0 0;
  font-size: 13px;
}
.field-error {
  color: var(--error);
  font-weight: 600;
  overflow-wrap: anywhere;
}
fieldset:not(:has([value='scheduled']:checked)) .schedule,
[data-row-list]:not(:has(li)) .row-headings,
[data-image-panel]:not([aria-busy]) [data-progress] {
  display: none;
}
.image-preview,
video {
  width: 100%;
  max-height: 300px;
  border-radius: var(--radius-control);
  background: var(--control);
  object-fit: contain;
}
.image-preview {
  margin-bottom: 12px;
}

.editable-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-bottom: 8px;
}
.wide-cell {
  flex: 1 1 200px;
  min-width: 0;
}
.narrow-cell {
  flex: 0 0 120px;
}
.row-actions {
  display: flex;
  flex: 0 0 120px;
  align-items: flex-start;
}
.meal-grid {
  width: 100%;
  min-width: 900px;
  table-layout: fixed;
}
.meal-grid :is(td, th) {
  position: relative;
  padding: 4px;
}
.meal-grid td {
  vertical-align: top;
}
.meal-grid .select2-container .select2-selection {
  min-height: 64px;
}
.meal-grid tr > :first-child {
  width: 104px;
}

.select2-container--default .select2-selection--single {
  height: auto;
  padding: 0;
}
.select2-selection__arrow {
  display: none;
}
.select2-container--default .select2-selection--single .select2-selection__rendered {
  padding: 11px 36px 11px 16px;
  color: var(--text);
  line-height: 20px;
  white-space: normal;
}
.meal-grid .select2-container .select2-selection .select2-selection__clear {
  position: absolute;
  right: 0;
  width: 36px;
  height: 42px;
  margin: 0;
}
.select2-selection:has(.select2-selection__clear) {
  background-image: none;
}
.select2-dropdown {
  overflow: hidden;
  border-color: var(--outline);
  border-radius: var(--radius-control);
  box-shadow: 0 0 24px rgb(15 23 42 / 20%);
}
.select2-container--default .select2-search--dropdown .select2-search__field {
  padding: 8px 12px;
  border: 0;
  border-radius: 8px;
  outline: 0;
  background: var(--control);
}
.select2-results__option {
  padding: 8px 16px;
}
.select2-container--default .select2-results > .select2-results__options {
  max-height: 300px;
}
.select2-container--default
  .select2-results
  .select2-results__option.select2-results__option--highlighted {
  background: var(--brand-tint);
  color: var(--brand);
}

@media (width < 1100px) {
  .form-columns {
    grid-template-columns: minmax(0, 1fr);
  }
}
@media (width < 680px) {
  .row-headings {
    display: none;
  }
  .editable-row {
    padding-bottom: 8px;
    border-bottom: 1px solid var(--divider);
  }
}
