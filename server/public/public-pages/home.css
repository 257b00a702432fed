.hero.home-hero {
  padding-block: 24px 32px;
  text-align: center;
}
.hero.home-hero h1 {
  margin-bottom: 8px;
  font-size: 32px;
  text-wrap: balance;
}
.dish-row {
  display: flex;
  justify-content: center;
  gap: 8px;
  margin: 24px 0;
}
.dish-row .artwork {
  width: min(64px, 15vw);
  height: auto;
}

.features {
  display: grid;
  gap: 16px;
  font-size: 14px;
}
.features li {
  display: flex;
  align-items: center;
  gap: 12px;
}
.features img {
  flex: none;
  padding: 8px;
  border-radius: 12px;
  background: var(--primary-tint);
}
.features h2 {
  margin-bottom: 2px;
  font-size: 16px;
}
