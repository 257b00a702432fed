body {
  background: var(--card);
}
.sign-in {
  max-width: 480px;
  margin: 0 auto;
  padding: 16px;
}
.sign-in > p {
  margin: 0;
}
.sign-in form {
  display: grid;
  gap: 8px;
  margin: 24px 0 16px;
}
.sign-in label {
  font-size: 14px;
  font-weight: 600;
}
.sign-in input,
.sign-in .button {
  width: 100%;
  min-height: 52px;
}
.sign-in input:focus-visible {
  border-color: var(--primary-text);
  outline: none;
  background: var(--card);
}
.sign-in .button {
  margin-top: 8px;
}
.note {
  font-size: 14px;
  text-align: center;
}
.sign-in .button:disabled {
  opacity: 0.7;
}
