.hero h1 {
  margin: 8px 0 0;
  font-size: 28px;
}
.legal {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}
.legal p,
.legal ul {
  margin: 8px 0 0;
}
.legal ul {
  padding-left: 20px;
}
.legal li + li {
  margin-top: 4px;
}
.legal-links {
  display: flex;
  justify-content: center;
  gap: 24px;
  padding-top: 0;
}
.legal-links a {
  padding: 10px 0;
}
