/* The tokens equal those of the app in src/theme. */
@font-face {
  font-family: 'Nunito Sans';
  font-weight: 400;
  src: url('fonts/nunito-sans-400.woff2');
}
@font-face {
  font-family: 'Nunito Sans';
  font-weight: 700 800;
  src: url('fonts/nunito-sans-800.woff2');
}

:root {
  color-scheme: light dark;
  --background: light-dark(#f7f7f8, #0f1419);
  --surface: light-dark(#ffffff, #1f262e);
  --surface-muted: light-dark(#eeeff1, #2a323b);
  --border: light-dark(#0000000f, #ffffff0f);
  --text: light-dark(#0f1419, #ffffff);
  --text-secondary: light-dark(#5c5f63, #9ba1a8);
  --accent: #f07400;
  --accent-gradient: linear-gradient(90deg, #f98012, #ff9d42);
  --on-accent: #0f1419;
  --accent-text: light-dark(#a04a00, #ffb978);
  --accent-surface: light-dark(#fff0e0, #3a2c20);
  --positive: light-dark(#047857, #05c46b);
  --positive-surface: light-dark(#e1f2ed, #16382f);
  --negative: light-dark(#c81e1e, #ff7070);
  --negative-surface: light-dark(#fce7e6, #402a30);
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    15px/1.45 'Nunito Sans',
    sans-serif;
  overflow-wrap: break-word;
}
main,
.site-header {
  max-width: 1040px;
  margin-inline: auto;
  padding: 14px;
}
main {
  padding-bottom: 48px;
}
main.narrow {
  max-width: 440px;
}
h1 {
  font-size: 24px;
}
h2 {
  font-size: 17px;
}
a {
  color: var(--accent-text);
  font-weight: 700;
  text-decoration: none;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

.site-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 10px 20px;
}
.wordmark {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  font-size: 24px;
  font-weight: 800;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
}
.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.muted {
  color: var(--text-secondary);
  font-weight: 400;
}

label {
  display: grid;
  gap: 4px;
  color: var(--text-secondary);
  font-size: 13px;
}
input,
select,
textarea {
  width: 100%;
  min-width: 0;
  min-height: 46px;
  padding: 10px 12px;
  border: 0;
  border-radius: 12px;
  background: var(--surface-muted);
  color: var(--text);
  font: inherit;
  font-size: 16px;
}
button,
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 46px;
  padding: 8px 18px;
  border: 0;
  border-radius: 12px;
  background: var(--accent-gradient);
  color: var(--on-accent);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}
button:active,
.button:active {
  opacity: 0.6;
}

.banner {
  padding: 12px 14px;
  border-radius: 12px;
  background: var(--accent-surface);
  color: var(--accent-text);
}
.secondary {
  background: var(--surface-muted);
  color: var(--text);
}
.accent {
  background: var(--accent-surface);
  color: var(--accent-text);
}
.positive {
  background: var(--positive-surface);
  color: var(--positive);
}
.negative {
  background: var(--negative-surface);
  color: var(--negative);
}
