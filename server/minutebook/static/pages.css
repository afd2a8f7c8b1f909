/* The colours are those of src/constants/theme.ts. */
:root {
  --background: #f5f4f0;
  --surface: #ffffff;
  --text: #11181c;
  --text-muted: #5c656b;
  --divider: #e9ecef;
  --border: #d9d7d0;
  --accent: #0a7ea4;
  --on-accent: #ffffff;
  --accent-text: #076583;
  --accent-soft: #e1f0f4;
  --task: #9a4a06;
  --task-soft: #fdf1df;
  --success: #27702b;
  --success-soft: #e6f3e7;
  --danger: #b92222;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #1a1a1a;
    --surface: #2c2c2c;
    --text: #ecedee;
    --text-muted: #a6adb3;
    --divider: #404040;
    --border: #4a4a4a;
    --accent: #4db8d9;
    --on-accent: #04202a;
    --accent-text: #6cc8e4;
    --accent-soft: #1f3a43;
    --task: #f5b560;
    --task-soft: #45351d;
    --success: #8ad18e;
    --success-soft: #24392a;
    --danger: #ff9a91;
  }
}

* {
  box-sizing: border-box;
}

body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 16px 16px 32px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.4 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

footer {
  margin-top: 12px;
  color: var(--text-muted);
  font-size: 0.8125rem;
  text-align: center;
}

h1 {
  margin: 0 0 8px;
  font-size: 1.5rem;
  line-height: 1.2;
  letter-spacing: -0.3px;
}

h2 {
  margin: 24px 0 8px;
  font-size: 1.125rem;
  font-weight: 600;
}

p {
  margin: 0 0 12px;
}

p:last-child {
  margin-bottom: 0;
}

a {
  color: var(--accent-text);
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  margin: 4px 0 16px;
  font-size: 1.125rem;
  font-weight: 700;
}

.card {
  padding: 16px;
  border-radius: 12px;
  background: var(--surface);
  box-shadow: 0 1px 2px #00000014;
}

.card-accent {
  border-left: 3px solid var(--accent);
  border-radius: 8px;
}

.muted {
  color: var(--text-muted);
}

.overline {
  margin: 0;
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  width: 100%;
  min-height: 50px;
  padding: 8px 16px;
  border: 0;
  border-radius: 10px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button-secondary {
  background: var(--accent-soft);
  color: var(--accent-text);
}

.button:active {
  opacity: 0.7;
}
