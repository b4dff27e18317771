/* Ritma's colours and shapes, applied to Tabler. */
:root {
  --brand: #be185d;
  --brand-tint: #fdf0f6;
  --surface: #ffffff;
  --panel: #f8fafc;
  --control: #f1f5f9;
  --divider: #e2e8f0;
  --outline: #8190a5;
  --text-strong: #0f172a;
  --text: #334155;
  --text-subtle: #5b6b82;
  --error: #b91c1c;
  --radius-control: 12px;
  --radius-card: 20px;
  --control-height: 44px;

  --tblr-primary: var(--brand);
  --tblr-primary-rgb: 190, 24, 93;
  --tblr-primary-darken: #9d174d;
  --tblr-link-color-rgb: 190, 24, 93;
  --tblr-link-hover-color-rgb: 157, 23, 77;
  --tblr-secondary: var(--text-subtle);
  --tblr-body-color: var(--text);
  --tblr-body-bg: var(--panel);
  --tblr-border-color: var(--divider);
  --tblr-border-radius: var(--radius-control);
  --tblr-font-sans-serif: Inter, system-ui, sans-serif;
  margin-left: 0;
  scroll-padding-top: 96px;
}
h1,
h2,
.h2,
strong {
  color: var(--text-strong);
  font-weight: 700;
  overflow-wrap: anywhere;
}
h1 {
  margin: 0;
  font-size: 28px;
  line-height: 34px;
  letter-spacing: -0.6px;
}
h2,
.h2 {
  margin-bottom: 12px;
  font-size: 17px;
  line-height: 22px;
}
.ti {
  font-size: 20px;
}
.card {
  min-width: 0;
  padding: 20px;
  border: 1px solid var(--divider);
  border-radius: var(--radius-card);
  box-shadow: none;
}
.card.empty {
  height: auto;
  padding: 64px 20px;
}
.btn {
  min-height: var(--control-height);
  font-weight: 600;
  box-shadow: none;
}
.btn:focus-visible,
.btn:has(:focus-visible) {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}
.btn-tonal,
.btn-tonal:hover {
  border-color: transparent;
  background: var(--brand-tint);
  color: var(--brand);
}
.btn-tonal:hover {
  border-color: var(--brand);
}
.btn-delete,
.btn-delete:hover {
  color: var(--error);
}

.centered-page {
  display: grid;
  place-items: center;
  min-height: 100vh;
  padding: 20px;
  background: var(--brand-tint);
}
.centered-page .card {
  gap: 8px;
  width: 100%;
  max-width: 420px;
  padding: 32px;
  border: 0;
}
.shell {
  display: grid;
  grid-template-columns: 232px minmax(0, 1fr);
}
.shell main {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-width: 1400px;
  padding: 0 32px 48px;
}
.page-heading {
  position: sticky;
  top: 0;
  z-index: 10;
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 20px 0 12px;
  background: var(--panel);
}
.page-heading h1 {
  margin-right: auto;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 20px;
  height: 100vh;
  padding: 20px 16px;
  overflow-y: auto;
  border-right: 1px solid var(--divider);
  background: var(--surface);
}
.sidebar a {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--control-height);
  padding: 0 12px;
  border-radius: var(--radius-control);
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}
.sidebar nav a:hover {
  background: var(--control);
}
.sidebar .brand {
  color: var(--text-strong);
  font-size: 22px;
  font-weight: 800;
}
.brand small {
  display: block;
  color: var(--text-subtle);
  font-size: 12px;
  font-weight: 600;
}
.account {
  display: grid;
  gap: 8px;
  margin-top: auto;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  clear: both;
}
.chip {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 36px;
  padding: 0 14px;
  border-radius: 18px;
  background: var(--control);
  color: var(--text);
  font-weight: 600;
  cursor: pointer;
}
.chip:has(:checked),
.chip[aria-current='page'],
.sidebar nav a[aria-current='page'] {
  background: var(--brand-tint);
  color: var(--brand);
}
.status-tag {
  padding: 4px 10px;
  border-radius: 12px;
  font-size: 12px;
  font-weight: 600;
}
.notice {
  padding: 12px 16px;
  border-radius: var(--radius-control);
  overflow-wrap: anywhere;
}
.notice strong {
  color: inherit;
}
.tone-neutral {
  background: var(--control);
  color: var(--text);
}
.tone-info {
  background: #e0f2fe;
  color: #0369a1;
}
.tone-success {
  background: #e3f8ea;
  color: #15753a;
}
.tone-warning {
  background: #fef3c7;
  color: #92400e;
}
.tone-danger {
  background: #fef0f0;
  color: var(--error);
}

@media (width < 900px) {
  .shell {
    display: block;
  }
  .shell main {
    padding-inline: 16px;
  }
  .page-heading {
    position: static;
    flex-wrap: wrap;
  }
  .sidebar {
    position: static;
    flex-flow: row wrap;
    justify-content: space-between;
    gap: 8px;
    height: auto;
    padding-block: 12px;
    border-right: 0;
  }
  .sidebar nav {
    display: grid;
    grid-template-columns: repeat(4, auto);
    order: 1;
    width: 100%;
  }
  .sidebar nav a {
    justify-content: center;
    padding-inline: 2px;
    font-size: 13px;
  }
  .sidebar nav .ti,
  .account span {
    display: none;
  }
}
