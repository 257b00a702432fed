.identity {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.identity > div {
  min-width: 0;
}
.photo {
  position: relative;
}
.photo img {
  display: block;
  width: 100%;
  aspect-ratio: 16 / 9;
  border-radius: 16px;
  object-fit: cover;
}
.photo figcaption {
  position: absolute;
  right: 12px;
  bottom: 12px;
  padding: 2px 10px;
  border-radius: 12px;
  background: rgb(20 22 26 / 68%);
  color: #fff;
  font-size: 12px;
  font-weight: 600;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.actions + .actions {
  margin-top: -4px;
}
.actions a {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 48px;
  padding: 0 8px;
  border-radius: 14px;
  background: var(--primary-tint);
  font-size: 14px;
  text-decoration: none;
  white-space: nowrap;
}
.actions .directions-action {
  background: var(--primary);
  color: #fff;
}

.figures {
  display: flex;
  padding: 10px 0;
  border: 1px solid var(--border);
  border-radius: 14px;
  font-size: 12px;
  text-align: center;
}
.figures div {
  display: flex;
  flex: 1 1 auto;
  flex-direction: column-reverse;
  justify-content: flex-end;
  padding: 0 4px;
}
.figures div + div {
  border-left: 1px solid var(--border);
}

.hours {
  margin-block: -4px -8px;
  font-size: 14px;
}
.hours summary {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  font-weight: 600;
  list-style: none;
  cursor: pointer;
}
.hours summary::-webkit-details-marker {
  display: none;
}
.hours summary span {
  flex: 1;
}
.hours[open] summary .icon:last-child {
  rotate: 180deg;
}
.hours dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 6px 16px;
  padding-bottom: 8px;
}
.hours dd {
  text-align: right;
}

.section-chips {
  position: sticky;
  top: 0;
  display: flex;
  gap: 8px;
  margin: -8px -16px;
  padding: 8px 16px;
  overflow-x: auto;
  background: var(--background);
  scrollbar-width: thin;
}
.section-chips a {
  padding: 10px 16px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--card);
  color: var(--text);
  font-size: 14px;
  font-weight: 500;
  text-decoration: none;
  white-space: nowrap;
}
.menu-section,
.app-links {
  scroll-margin-top: 68px;
}
.menu-section {
  padding-bottom: 4px;
}
.menu-section li {
  padding: 12px 0;
}
.menu-section li + li {
  border-top: 1px solid var(--border);
}
.dish-name {
  min-width: 0;
  font-weight: 600;
  line-height: 1.35;
}
.vegetarian {
  color: var(--success);
  font-size: 12px;
  vertical-align: middle;
}
.dish-source {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;
  margin-top: 4px;
  font-size: 12px;
}
.empty {
  padding-block: 24px;
  text-align: center;
}
