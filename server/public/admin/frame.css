/* The sidebar, the page's header and columns, and the sign-in page. */
body {
  font-size: 15px;
}
h1,
h2,
p,
ol,
ul,
dl {
  margin: 0;
  padding: 0;
  list-style: none;
}
h1 {
  font-size: 26px;
}
h2 {
  font-size: 17px;
}
.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: currentColor;
}
.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
.skip-link {
  position: absolute;
  z-index: 2;
}

.masthead {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 14px 16px;
  border-radius: 0 0 24px 24px;
  background: var(--gradient);
  color: #fff;
}
.brand span {
  margin-left: 4px;
  padding: 3px 9px;
  border-radius: 12px;
  background: #fff;
  color: var(--primary-text);
  font-size: 12px;
  vertical-align: 3px;
}
#navigation {
  inset: 0 0 0 auto;
  width: 280px;
  height: 100%;
  padding: 12px;
  border: 0;
  background: var(--card);
  flex-direction: column;
  gap: 2px;
}
#navigation:popover-open {
  display: flex;
}
::backdrop {
  background: rgb(30 35 41 / 45%);
}
#navigation a {
  display: flex;
  flex: none;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 12px;
  color: var(--text);
  font-weight: 500;
  text-decoration: none;
}
#navigation a:hover {
  background: var(--background);
}
#navigation a[aria-current='page'] {
  background: var(--primary-tint);
  color: var(--primary-text);
  font-weight: 700;
}
.nav-heading {
  margin: 14px 12px 4px;
  color: var(--secondary);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.count {
  min-width: 24px;
  margin-left: auto;
  padding: 2px 7px;
  border-radius: 12px;
  background: var(--primary);
  color: #fff;
  font-size: 12px;
  font-weight: 700;
  text-align: center;
}
.account {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  margin-top: auto;
  padding: 12px 0 0 12px;
  border-top: 1px solid var(--border);
  font-size: 14px;
  overflow-wrap: anywhere;
}

#content,
.stack,
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  align-items: start;
  gap: 16px;
}
#content {
  width: 100%;
  max-width: 1180px;
  margin: 0 auto;
  padding: 20px 16px 48px;
}
.page-header,
.section-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
  overflow-wrap: anywhere;
}
.page-header p {
  margin-top: 4px;
}
.section-header {
  margin-top: 12px;
}
.back-link {
  display: inline-flex;
  align-items: center;
  min-height: 32px;
  margin-left: -5px;
  text-decoration: none;
}

.sign-in {
  display: grid;
  grid-template-columns: minmax(0, 420px);
  place-content: center;
  gap: 20px;
  min-height: 100vh;
  padding: 16px;
  background: var(--gradient);
}
.sign-in .brand {
  color: #fff;
  font-size: 28px;
  text-align: center;
}
.sign-in .card {
  padding: 24px;
  border-radius: 24px;
}
.sign-in h1 {
  margin-bottom: 8px;
  font-size: 22px;
}
.sign-in .actions > * {
  display: grid;
  flex: 1;
}

@media (min-width: 900px) {
  .console {
    display: grid;
    grid-template-columns: 256px minmax(0, 1fr);
  }
  .sidebar {
    position: sticky;
    top: 0;
    display: flex;
    flex-direction: column;
    height: 100vh;
    background: var(--card);
    box-shadow: 1px 0 var(--border);
  }
  .masthead {
    padding: 24px;
  }
  .masthead .menu-button {
    display: none;
  }
  #navigation {
    position: static;
    display: flex;
    flex: 1;
    width: auto;
    height: auto;
    margin: 0;
  }
  #content {
    padding: 32px 32px 64px;
  }
  .card {
    padding: 20px;
  }
}
@media (min-width: 1150px) {
  .columns {
    grid-template-columns: minmax(0, 1fr) 320px;
  }
}
