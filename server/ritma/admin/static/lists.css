.search-form {
  display: flex;
  flex: 0 1 420px;
  gap: 8px;
}
.table thead th {
  padding-block: 12px;
  color: var(--text-subtle);
  font-size: 12px;
}
.table td {
  padding-block: 8px;
}
.item-link {
  display: flex;
  align-items: center;
  gap: 12px;
  min-width: 220px;
  color: var(--text-strong);
  font-weight: 600;
  overflow-wrap: anywhere;
}
.thumbnail {
  display: grid;
  flex: none;
  place-items: center;
  width: 78px;
  height: 44px;
  border-radius: 10px;
  background: var(--brand-tint);
  color: var(--brand);
  object-fit: cover;
}
.thumbnail-coaches,
.thumbnail-ingredients {
  width: 44px;
  border-radius: 50%;
}
.summary-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 24px;
  padding-block: 8px;
  border-top: 1px solid var(--divider);
}
.summary-row .item-link {
  margin-right: auto;
}
.summary-message {
  flex: 1 1 200px;
  text-align: end;
}
.count-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(240px, 30%), 1fr));
  gap: 16px;
}
.count-grid h2 {
  display: flex;
  align-items: center;
  gap: 8px;
}
.count-grid .ti {
  color: var(--brand);
}
.count-grid strong {
  font-size: 28px;
  line-height: 40px;
}
