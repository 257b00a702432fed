/* Buttons, fields, tabs, notices and dialogs. */
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.button {
  padding: 8px 16px;
  font-size: 14px;
  white-space: nowrap;
}
.button:active {
  filter: brightness(0.9);
}
.button:disabled {
  opacity: 0.4;
  filter: none;
  cursor: default;
}
.button-tint {
  background: var(--primary-tint);
  color: var(--primary-text);
}
.button-danger {
  border-color: var(--border);
  background: var(--card);
  color: var(--danger);
}
.button-confirm {
  background: var(--danger);
}
.button-icon {
  width: 44px;
  padding: 0;
}

.field label {
  display: block;
  margin-bottom: 4px;
  font-size: 14px;
  font-weight: 600;
  line-height: 20px;
}
.field :is(input, select) {
  width: 100%;
  height: 44px;
  font-size: 16px;
}
.field select {
  padding-right: 40px;
  background: var(--background) url('chevron-down.svg') no-repeat right 12px
    center / 18px;
  text-overflow: ellipsis;
  appearance: none;
}
.field .code {
  height: 56px;
  font-size: 26px;
  font-weight: 700;
  letter-spacing: 0.3em;
  text-align: center;
}
.field :is(.hint, .field-error) {
  margin-top: 4px;
}
.field-conflict {
  margin-top: 4px;
  color: #8a4b00;
  font-size: 13px;
  font-weight: 600;
  overflow-wrap: anywhere;
}
.hint {
  color: var(--secondary);
  font-size: 13px;
  font-weight: 400;
}
.field-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(230px, 100%), 1fr));
  gap: 16px;
}
.form-row {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 0 12px;
}
.form-row .field {
  flex: 1 1 160px;
  min-width: 0;
}
.form-row > .checkbox {
  flex-basis: 100%;
  margin-top: 12px;
  font-size: 14px;
}
/* The height of a field's label. */
.form-row > .button {
  margin-top: 24px;
}
input[type='checkbox'] {
  width: 22px;
  height: 22px;
  min-height: 0;
  margin: 0;
  accent-color: var(--primary);
}
.checkbox {
  display: flex;
  align-items: center;
  gap: 10px;
  font-weight: 600;
}
.choices {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(140px, 1fr));
  gap: 10px 12px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
  font-size: 14px;
}
.choices legend {
  margin-bottom: 8px;
  padding: 0;
  font-weight: 600;
}
.choices label {
  display: flex;
  align-items: center;
  gap: 8px;
  font-weight: 400;
}
summary {
  color: var(--primary-text);
  font-size: 14px;
  font-weight: 600;
  cursor: pointer;
}
details form {
  margin-top: 12px;
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.tabs a {
  padding: 9px 16px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--card);
  color: var(--text);
  font-size: 14px;
  text-decoration: none;
}
.tabs a[aria-current='page'] {
  border-color: var(--text);
  background: var(--text);
  color: #fff;
}
.pager {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 12px;
}

.notice {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 12px 16px;
  border-radius: 14px;
  font-weight: 600;
}
.notice[hidden] {
  display: none;
}
dialog.card {
  width: min(420px, 100vw - 32px);
  padding: 24px;
  border: 0;
  border-radius: 24px;
  color: var(--text);
  text-align: left;
  white-space: normal;
}
dialog .actions {
  justify-content: end;
  margin-top: 20px;
}
dialog p {
  margin-top: 8px;
}

@media (max-width: 640px) {
  .tabs {
    gap: 6px;
  }
  .tabs a {
    min-width: 44px;
    text-align: center;
    padding: 10px;
    font-size: 13px;
  }
  :is(.queue-item, .batch-bar) > :is(.actions, form),
  :is(.queue-item, .batch-bar) .actions > * {
    flex: 1 1 auto;
  }
  :is(.queue-item, .batch-bar) form > .button {
    width: 100%;
  }
  .page-header .actions > .labels {
    flex-basis: 100%;
  }
  .form-row {
    row-gap: 12px;
  }
  .form-row > .button {
    flex: 1 1 100%;
    margin-top: 0;
  }
}
