/* Labels, tables, queue cards, the photo grid and empty states. */
.tone-success {
  background: #e3f6ea;
  color: #0b6b3a;
}
.tone-warning {
  background: #fef3c7;
  color: #8a4b00;
}
.tone-danger {
  background: #fdecec;
  color: #b71c1c;
}
.tone-neutral {
  background: #eef0f2;
  color: #4a535c;
}
.tone-brand {
  background: var(--primary-tint);
  color: var(--primary-text);
}
.label {
  white-space: nowrap;
}
.labels {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.price {
  margin-right: 4px;
  font-size: 18px;
  font-weight: 800;
}
.row-title {
  color: var(--text);
  font-weight: 700;
  text-decoration: none;
}
.row-title:hover {
  color: var(--primary-text);
  text-decoration: underline;
}
.line {
  display: block;
  min-height: 24px;
}
.spread {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

table.card {
  width: 100%;
  padding: 0;
  border-spacing: 0;
}
th,
td {
  padding: 12px 8px;
  text-align: left;
}
tbody th,
td.wrapping {
  overflow-wrap: anywhere;
}
tr > :first-child {
  padding-left: 20px;
}
tr > :last-child {
  padding-right: 20px;
}
thead th {
  color: var(--secondary);
  font-size: 13px;
  font-weight: 600;
}
tbody tr > * {
  border-top: 1px solid var(--border);
}
.row-actions > * {
  display: flex;
  flex-wrap: nowrap;
  justify-content: end;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(136px, 1fr));
  gap: 16px;
}
.tile {
  color: var(--secondary);
  font-size: 14px;
  text-decoration: none;
}
.tile:hover {
  box-shadow: 0 0 0 2px var(--primary);
}
.tile .icon {
  width: 44px;
  height: 44px;
  padding: 10px;
  border-radius: 50%;
  background: var(--primary-tint);
  color: var(--primary-text);
}
.tile strong {
  display: block;
  color: var(--text);
  font-size: 32px;
  font-weight: 800;
}

.cities progress {
  display: block;
  width: 100%;
  max-width: 240px;
  margin-top: 4px;
}

.queue-item {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 16px;
}
.queue-text {
  display: grid;
  flex: 1 1 190px;
  gap: 5px;
  overflow-wrap: anywhere;
}
.complaint {
  padding-left: 10px;
  border-left: 3px solid var(--border);
}
.thumbnail {
  display: block;
  width: 104px;
  height: 104px;
  border-radius: 12px;
  object-fit: cover;
}
.pin {
  display: grid;
  place-content: center;
  width: 32px;
  height: 32px;
  border-radius: 50%;
  background: var(--primary);
  color: #fff;
  font-weight: 700;
}
.list-item .field:has([name='index']) {
  flex: 0 1 110px;
}
.stack.list-item {
  row-gap: 8px;
}
.source.post {
  position: static;
  max-height: 560px;
}
.post .is-marked a {
  color: var(--text);
}
.post .source-text {
  display: grid;
  gap: 6px;
  margin: 0;
  font-size: 14px;
  overflow-wrap: anywhere;
}
.hours {
  display: grid;
  grid-template-columns: 44px 1fr;
  gap: 2px;
  font-size: 14px;
}
.hours dt {
  color: var(--secondary);
}
.hours dd {
  margin: 0;
}

.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(210px, 1fr));
  gap: 16px;
}
.card.photo {
  position: relative;
  padding: 0;
  overflow: hidden;
}
.photo:has(:checked) {
  box-shadow: 0 0 0 3px var(--primary);
}
/* The whole photo must be visible to be judged, so it is never cropped. */
.photo img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  background: var(--text);
  object-fit: contain;
  cursor: pointer;
}
.photo input {
  position: absolute;
  top: 12px;
  left: 12px;
  width: 26px;
  height: 26px;
}
.photo > div {
  display: grid;
  gap: 4px;
  padding: 12px 16px;
}
form:has(.photo-grid),
.review-queue {
  counter-reset: selection;
}
.photo :checked,
.row-checkbox :checked {
  counter-increment: selection;
}
.row-checkbox {
  display: grid;
  place-content: center;
  align-self: start;
  width: 44px;
  height: 44px;
  margin: -10px -12px 0 -10px;
}
.sites ul {
  display: grid;
  gap: 6px;
  margin: 8px 0 0;
  padding: 0;
  font-size: 14px;
  list-style: none;
}
.selection-count {
  margin-right: auto;
}
.selection-count::before {
  content: counter(selection);
}
.card.batch-bar {
  position: sticky;
  bottom: 12px;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  padding: 12px 16px;
  box-shadow: 0 4px 20px rgb(30 35 41 / 16%);
}

.card.empty {
  display: grid;
  justify-items: center;
  gap: 6px;
  padding: 48px 20px;
  text-align: center;
}
.empty img {
  box-sizing: content-box;
  margin-bottom: 10px;
  padding: 20px;
  border-radius: 50%;
  background: var(--primary-tint);
}

/* Each row becomes a small card. */
@media (max-width: 640px) {
  thead {
    display: none;
  }
  tbody tr {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 6px 12px;
    padding: 14px 16px;
  }
  tbody tr + tr {
    border-top: 1px solid var(--border);
  }
  .card tbody tr > * {
    padding: 0;
    border: 0;
    overflow-wrap: anywhere;
  }
  tbody th,
  td.wrapping {
    flex-basis: 100%;
  }
  .row-actions {
    margin-left: auto;
  }
}
