:root {
  color-scheme: light dark;
  --header: #cc0033;
  --main: #cc0033;
  --page: #f4f7fa;
  --card: #ffffff;
  --inset: #e9eef3;
  --text: #1f2d38;
  --muted: #5b6873;
  --border: #42627d29;
  --warning: #704500;
  --done: #2e7d32;
  --strip: #7a001f;
}

@media (prefers-color-scheme: dark) {
  :root {
    --header: #8a263c;
    --main: #b52a48;
    --page: #080c10;
    --card: #161f28;
    --inset: #202c37;
    --text: #f2f5f7;
    --muted: #96a3ae;
    --border: #9eb5c73d;
    --warning: #ffd98a;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.375 Roboto,
    system-ui,
    sans-serif;
}
header {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 12px max(16px, 50% - 224px);
  background: var(--header);
  color: white;
  font-size: 1.25rem;
  font-weight: 700;
}
main {
  display: grid;
  gap: 12px;
  max-width: 480px;
  margin: auto;
  padding: 16px;
}
section {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--card);
  box-shadow: 0 2px 8px #1f2d3814;
}
h1 {
  font-size: 1.5rem;
  line-height: 1.25;
}
p,
dt {
  color: var(--muted);
}
#explanation:not(:empty) {
  margin-top: 6px;
}
#reconnecting {
  padding: 8px 16px;
  border-radius: 8px;
  background: var(--strip);
  color: white;
  font-weight: 700;
  text-align: center;
}
#driver {
  display: grid;
  gap: 12px;
  margin-top: 16px;
}
dl {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
dl div {
  padding: 12px;
  border-radius: 12px;
  background: var(--inset);
}
dt,
#freshness {
  font-size: 0.875rem;
}
dd {
  font-size: 1.5rem;
  font-weight: 700;
}
#freshness.stale {
  color: var(--warning);
  font-weight: 500;
}
#map-link {
  display: grid;
  place-items: center;
  min-height: 56px;
  padding: 8px;
  border-radius: 16px;
  background: var(--main);
  color: white;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}
#map-link:active {
  opacity: 0.7;
}
ol {
  padding: 0;
  list-style: none;
}
li {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 40px;
  color: var(--muted);
}
li::before {
  content: '';
  flex: none;
  box-sizing: border-box;
  width: 24px;
  height: 24px;
  border: 2px solid var(--border);
  border-radius: 50%;
}
li.done::before {
  content: '✓';
  border: 0;
  background: var(--done);
  color: white;
  font-size: 14px;
  line-height: 24px;
  text-align: center;
}
li[aria-current] {
  color: var(--text);
  font-weight: 700;
}
li[aria-current]::before {
  border: 7px solid var(--main);
}
