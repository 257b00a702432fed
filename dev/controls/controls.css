@import '../fonts.css';

body {
  margin: 0;
  background: #e9ebef;
  color: #1e2329;
  font:
    14px/20px Inter-Regular,
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: center;
  gap: 48px;
  box-sizing: border-box;
  min-height: 100vh;
  padding: 16px;
}

iframe {
  border: 10px solid #14171b;
  border-radius: 54px;
  background: #fff;
  box-shadow: 0 24px 60px #1e232940;

  &[style*='320px'] {
    border-radius: 18px;
  }
}

aside {
  display: grid;
  grid-template-columns: 300px;
  gap: 14px;
  padding: 24px;
  border-radius: 20px;
  background: #fff;
}

h1,
p,
dl,
dd,
fieldset {
  margin: 0;
  padding: 0;
  border: 0;
}

h1,
strong {
  font: 20px/24px Inter-Bold;
}

label,
legend,
dt {
  display: grid;
  flex: 1;
  padding: 0;
  color: #5e6770;
  font: 12px/22px Inter-SemiBold;
}

dd {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

form,
footer {
  display: flex;
  align-items: end;
  gap: 8px;
}

input,
button {
  padding: 7px 10px;
  border: 1px solid #d0d5db;
  border-radius: 10px;
  background: #fff;
  color: #1e2329;
  font: 13px/20px Inter-Medium;
}

button {
  cursor: pointer;
}

footer button {
  flex: 1;
}

.primary {
  border-color: transparent;
  background: #c94300;
  color: #fff;
}

.choice {
  display: flex;
  padding: 2px;
  border-radius: 12px;
  background: #eef0f2;

  button {
    flex: auto;
    padding: 5px;
    border-color: transparent;
    background: none;
  }

  [aria-pressed='true'] {
    background: #fff;
    color: #c23f00;
    box-shadow: 0 1px 3px #1e232930;
  }
}

[role='status'] {
  overflow-wrap: anywhere;
}
