.seal {
  background: var(--primary-tint);
  color: var(--primary-text);
}
.thread-source {
  font-size: 14px;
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
.place h2 {
  min-width: 0;
  font-size: 17px;
}
.place h2 a {
  color: inherit;
  text-decoration: none;
}
.place h2 a::after {
  content: '\00a0›';
  color: var(--primary-text);
}
.place-dish {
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
