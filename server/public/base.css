:root {
  --gradient: linear-gradient(90deg, #cf4500, #d61f6f);
  --primary: #c94300;
  --primary-text: #c23f00;
  --primary-tint: #fff1e8;
  --background: #f8f9fa;
  --card: #fff;
  --border: #e1e4e8;
  --text: #1e2329;
  --secondary: #5e6770;
  --danger: #c62828;
  --success: #0b6b3a;
  --artwork-tint: #ffe8d9;
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    16px/1.5 'Inter Variable',
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}
h1,
h2,
h3 {
  margin: 0 0 8px;
  line-height: 1.25;
  letter-spacing: -0.01em;
}
h1 {
  font-size: 24px;
}
h2 {
  font-size: 20px;
}
a {
  color: var(--primary-text);
  font-weight: 600;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.hero {
  padding: 24px max(16px, 50% - 304px);
  border-radius: 0 0 24px 24px;
  background: var(--gradient);
  color: #fff;
}
.brand {
  margin: 0;
  font-size: 20px;
  font-weight: 800;
}
a.brand {
  color: inherit;
  text-decoration: none;
}
.page {
  max-width: 640px;
  margin: 0 auto;
  padding: 16px;
}
.card {
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 1px 6px rgb(30 35 41 / 8%);
}
.secondary {
  color: var(--secondary);
}
.field-error {
  margin: 4px 0 0;
  color: var(--danger);
  font-size: 14px;
}

input,
select,
textarea {
  min-height: 44px;
  padding: 8px 14px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--background);
  color: inherit;
  font: inherit;
}
[aria-invalid='true'] {
  border-color: var(--danger);
}
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 8px 20px;
  border: 1px solid transparent;
  border-radius: 14px;
  background: var(--primary);
  color: #fff;
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button:hover {
  filter: brightness(0.95);
}
.button-secondary {
  border-color: var(--border);
  background: var(--card);
  color: var(--text);
}

.label {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 12px;
  font-size: 12px;
  font-weight: 600;
}
.label-verified {
  background: #e3f6ea;
  color: var(--success);
}
.label-spotted {
  background: #e8f0fe;
  color: #1d4fb8;
}
.label-from_restaurant {
  background: #f0ebfd;
  color: #5b3bb5;
}
.label-needs_check {
  background: #fef3c7;
  color: #8a4b00;
}
.label-said_in_thread {
  background: #eef0f2;
  color: #4a535c;
}
