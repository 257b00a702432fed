.hero h1 {
  margin-top: 20px;
  font-size: 28px;
}
.facts {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;
  margin: 0 0 20px;
  font-size: 14px;
  font-weight: 500;
}
.seal {
  background: var(--primary-tint);
  color: var(--primary-text);
}
.open-app {
  width: min(100%, 400px);
  background: var(--card);
  color: var(--primary-text);
  text-align: center;
}
.open-app:focus-visible {
  outline-color: #fff;
}

.places {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  margin: 0;
  padding: 0;
  list-style: none;
}
.places .card {
  display: flex;
  gap: 12px;
}
.pin {
  display: grid;
  flex: none;
  place-items: center;
  width: 28px;
  height: 28px;
  border-radius: 50%;
  background: var(--primary);
  color: #fff;
  font-size: 14px;
  font-weight: 700;
}
.place {
  flex: 1;
  min-width: 0;
}
.place-title {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 12px;
}
.place-title h2 {
  min-width: 0;
  margin: 0;
  font-size: 17px;
  font-weight: 600;
}
.price {
  font-size: 18px;
  font-weight: 800;
  white-space: nowrap;
}
.dish {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 8px;
  margin: 2px 0 12px;
  font-size: 14px;
}
.directions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding-top: 10px;
  border-top: 1px solid var(--border);
  font-size: 14px;
}
.directions p {
  width: 100%;
  margin: 0;
  font-size: 13px;
}
.directions a {
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 44px;
  padding: 0 8px;
  border-radius: 14px;
  background: var(--primary-tint);
  text-decoration: none;
  white-space: nowrap;
}

.legend {
  margin-top: 24px;
  font-size: 14px;
}
.legend h2 {
  font-size: 17px;
}
.legend dd {
  margin: 4px 0 12px;
}
.credits {
  padding-top: 0;
  padding-bottom: 32px;
  font-size: 12px;
}
