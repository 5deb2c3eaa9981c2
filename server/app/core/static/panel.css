.site-header {
  justify-content: space-between;
}
nav {
  display: flex;
  gap: 6px;
}
nav a {
  flex: auto;
  padding: 10px 16px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--surface);
  color: var(--text-secondary);
  font-weight: 400;
  text-align: center;
}
nav a[aria-current] {
  border-color: var(--accent);
  background: var(--accent-surface);
  color: var(--accent-text);
  font-weight: 700;
}
@media (width < 720px) {
  nav {
    order: 1;
    width: 100%;
  }
  nav a {
    padding-inline: 4px;
    font-size: 14px;
  }
}

small {
  display: block;
  color: var(--text-secondary);
  font-size: 13px;
  font-weight: 400;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.centered {
  justify-content: center;
}
.grow {
  flex: 1 1 110px;
  min-width: 0;
}
.full-width {
  width: 100%;
}
.figures {
  text-align: right;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(360px, 100%), 1fr));
  align-items: start;
  gap: 12px;
}
.fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  align-items: start;
  gap: 12px;
}
.fields > button {
  align-self: end;
}
.pairs {
  grid-template-columns: 1fr 1fr;
}
.field-error {
  color: var(--negative);
}
.list {
  padding: 0;
  overflow: hidden;
}
.list > * {
  padding: 12px 16px;
}
.list > * + * {
  border-top: 1px solid var(--border);
}
.list > a {
  color: var(--text);
}
.list > a:hover {
  background: var(--surface-muted);
}
.badge {
  padding: 4px 9px;
  border-radius: 8px;
  font-size: 13px;
  font-weight: 700;
}
dl {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 6px 18px;
}
dt {
  color: var(--text-secondary);
}
.photos {
  display: flex;
  gap: 8px;
  overflow-x: auto;
}
.photos img {
  height: 130px;
  border-radius: 12px;
}
progress {
  width: 100%;
  height: 8px;
  border: 0;
  border-radius: 4px;
  background: var(--surface-muted);
  appearance: none;
  overflow: hidden;
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  background: var(--accent);
}
progress::-moz-progress-bar {
  background: var(--accent);
}
