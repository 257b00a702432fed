/* Menus to review: the source beside its lines, the card preview, uploads and progress. */
#content.is-wide {
  max-width: 1560px;
}
.overline {
  margin-bottom: 8px;
  color: var(--secondary);
  font-size: 12px;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.source-name,
.review .notice {
  overflow-wrap: anywhere;
}
.review {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 16px;
}
.review .notice {
  font-size: 14px;
  font-weight: 500;
}

.source {
  display: flex;
  flex-direction: column;
  max-height: 45vh;
}
#source-pages {
  position: relative;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 20px;
  margin-top: 12px;
  overflow-y: auto;
}
.source h3 {
  font-size: 15px;
}
.source h3 a {
  display: flex;
  align-items: center;
  gap: 4px;
  text-decoration: none;
}
.source h3 .icon {
  width: 16px;
  height: 16px;
}
.source img,
.source-text {
  display: block;
  width: 100%;
  margin-top: 8px;
  border: 1px solid var(--border);
  border-radius: 4px;
  background: #fffef8;
}
.source-text {
  padding: 12px 8px;
  font-family: Georgia, serif;
}
.source-text p {
  min-height: 0.8em;
  padding: 1px 8px;
  border-radius: 6px;
  white-space: pre-wrap;
}
.source-text .is-marked {
  background: #fde68a;
}

.card.meal-card {
  display: grid;
  grid-template-columns: 96px minmax(0, 1fr) auto;
  align-items: baseline;
  gap: 2px 14px;
  max-width: 460px;
  padding: 12px 16px 12px 12px;
}
.meal-card.is-outdated {
  opacity: 0.5;
}
.meal-card img {
  grid-row: 1 / 4;
  align-self: start;
  width: 96px;
  height: 96px;
  padding: 16px;
  border-radius: 12px;
  background: var(--primary-tint);
}
.meal-name {
  font-size: 17px;
  font-weight: 700;
}
.meal-restaurant {
  grid-column: 2 / 4;
}
.meal-card :is(.price, .hint) {
  margin: 0;
  text-align: right;
}
.meal-card .price {
  font-size: 20px;
}
.leaf .icon {
  width: 16px;
  height: 16px;
  color: #0b6b3a;
  vertical-align: -2px;
}

table.lines {
  overflow: hidden;
}
.lines tr > * {
  padding: 4px 6px;
}
.lines thead th {
  padding-block: 10px;
}
.lines label {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-width: 44px;
  min-height: 44px;
  cursor: pointer;
}
.lines input:not([type]) {
  width: 100%;
  padding: 4px 10px;
  border-radius: 10px;
  background: var(--card);
  text-overflow: ellipsis;
  scroll-margin-block: 140px 60px;
}
.lines [name^='price-'] {
  font-weight: 700;
}
.line-section {
  background: var(--background);
}
.line-warning {
  background: #fffbeb;
}
.lines .line-note {
  font-size: 13px;
}
.line-note:not(.field-error) {
  color: var(--secondary);
}
.line-warning .line-note:not(.field-error) {
  color: #8a4b00;
  font-weight: 600;
}
.lines .line-gone {
  padding-left: 17px;
  color: var(--secondary);
}
.link-button {
  display: block;
  min-height: 24px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--primary-text);
  font: inherit;
  font-weight: 600;
  text-align: left;
  text-decoration: underline;
  cursor: pointer;
}
kbd {
  padding: 1px 6px;
  border: 1px solid var(--border);
  border-radius: 6px;
  background: var(--card);
  font: inherit;
}

progress {
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--primary-tint);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  background: var(--gradient);
}
progress::-moz-progress-bar {
  background: var(--gradient);
}

#upload .field-grid:not(:has(*)) {
  display: none;
}
.field textarea {
  display: block;
  width: 100%;
  resize: vertical;
}
.field [type='file'] {
  height: auto;
  padding: 16px;
  border-style: dashed;
}
.form-row [type='file'] {
  padding: 3px;
}
.field ::file-selector-button {
  margin-right: 12px;
  padding: 8px 14px;
  border: 0;
  border-radius: 12px;
  background: var(--primary-tint);
  color: var(--primary-text);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.example {
  margin: 0;
  padding: 12px;
  border-radius: 12px;
  background: var(--background);
  font-size: 13px;
  white-space: pre-wrap;
}

@media (min-width: 641px) {
  .lines {
    table-layout: fixed;
  }
  .lines thead th:is(:nth-child(1), :nth-child(4)) {
    width: 56px;
    text-align: center;
  }
  .lines thead th:nth-child(3) {
    width: 104px;
  }
  .lines thead th:nth-child(5) {
    width: 29%;
  }
  .meal-label {
    display: none;
  }
}
@media (pointer: fine) {
  .lines label,
  .lines input:not([type]) {
    min-height: 36px;
  }
}
@media (max-width: 640px) {
  .lines tbody tr {
    display: grid;
    grid-template-columns: 44px minmax(0, 1fr) 84px;
    gap: 0 6px;
    padding: 6px 12px 2px 4px;
    border-top: 1px solid var(--border);
  }
  .lines td:nth-child(4) {
    grid-area: 2 / 3;
    font-size: 13px;
  }
  .lines .line-note {
    grid-area: 2 / 2;
  }
  .card.meal-card {
    grid-template-columns: 64px minmax(0, 1fr) auto;
    column-gap: 10px;
  }
  .meal-card img {
    width: 64px;
    height: 64px;
    padding: 8px;
  }
  .is-wide .page-header .actions > * {
    flex: 1 1 auto;
  }
  .is-wide .page-header form > .button {
    width: 100%;
  }
}
@media (min-width: 1150px) {
  .is-wide > .page-header {
    position: sticky;
    top: 0;
    z-index: 1;
    margin: -12px -8px;
    padding: 12px 8px;
    background: var(--background);
  }
  .review {
    grid-template-columns: minmax(0, 35fr) minmax(0, 65fr);
  }
  .source {
    position: sticky;
    top: 96px;
    max-height: calc(100vh - 120px);
  }
}
