h1,
h2,
p,
dl,
dd,
figure {
  margin: 0;
}
ol,
ul {
  margin: 0;
  padding: 0;
  list-style: none;
}
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}
.icon {
  flex: none;
  width: 1.15em;
  height: 1.15em;
  fill: currentcolor;
}
.label {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding-inline: 8px;
}
.priced-line {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 12px;
}
.price {
  font-size: 18px;
  font-weight: 800;
  white-space: nowrap;
}
.artwork {
  flex: none;
  padding: 10px;
  border-radius: 50%;
  background: var(--artwork-tint);
}

.hero {
  padding-top: 12px;
}
.hero h1 {
  font-size: 28px;
}
.hero :focus-visible {
  outline-color: #fff;
}
.masthead {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 16px;
}
.button-inverse {
  padding-inline: 16px;
  border-radius: 22px;
  background: var(--card);
  color: var(--primary-text);
  font-size: 14px;
}
.facts {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;
  margin-top: 6px;
  font-size: 14px;
  font-weight: 500;
}

.app-links {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: center;
  gap: 16px 12px;
  font-size: 14px;
}
.app-links h2,
.legend h2 {
  font-size: 17px;
}
.app-links .buttons {
  display: flex;
  flex-wrap: wrap;
  grid-column: 1 / -1;
  gap: 8px;
  font-size: 16px;
}
.app-links .button {
  flex: 1 1 0;
  min-height: 48px;
  padding-inline: 8px;
  text-align: center;
}
.app-links .open-app {
  flex-basis: 100%;
}

.legend {
  font-size: 14px;
}
.legend dt {
  margin: 12px 0 2px;
}
.credits {
  padding-block: 0 16px;
  font-size: 12px;
  text-align: center;
}
.footer-links a {
  display: inline-block;
  padding: 13px 12px;
}
