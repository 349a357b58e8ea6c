@import '../fonts.css';

:root {
  color-scheme: light dark;
  --brand: light-dark(#28795d, #6fcfa6);
  --tint: light-dark(#e8f5e8, #1e3a2f);
  --card: light-dark(#fff, #1b2522);
  --muted: light-dark(#566377, #a2b2ab);
  --hairline: light-dark(#e2e8f0, #2e3b37);
}
* {
  box-sizing: border-box;
}
body {
  display: flex;
  justify-content: center;
  align-items: flex-start;
  gap: 40px;
  margin: 0;
  padding: 20px;
  background: light-dark(#e1e7e4, #070b0a);
  font:
    14px/20px Inter-Regular,
    sans-serif;
}
iframe {
  position: sticky;
  top: 20px;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 0;
  border-radius: 32px;
  box-shadow:
    0 0 0 8px #1a202c,
    0 20px 40px #0004;
}
aside {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  width: 380px;
}
section {
  display: grid;
  gap: 8px;
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
  overflow-wrap: anywhere;
}
h1,
h2,
strong {
  margin: 0;
  font:
    16px/22px Inter-Bold,
    sans-serif;
}
strong {
  font-size: inherit;
}
p,
small {
  margin: 0;
  color: var(--muted);
}
ul {
  max-height: 240px;
  margin: 0;
  padding: 0;
  overflow: auto;
  list-style: none;
}
li + li {
  margin-top: 8px;
  padding-top: 8px;
  border-top: 1px solid var(--hairline);
}
pre {
  margin: 8px 0 0;
  font: inherit;
  white-space: pre-wrap;
}
summary {
  cursor: pointer;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
button,
select,
input {
  padding: 8px 12px;
  border: 0;
  border-radius: 10px;
  background: var(--tint);
  color: var(--brand);
  font:
    13px Inter-SemiBold,
    sans-serif;
}
button {
  cursor: pointer;
}
button[aria-pressed='true'] {
  background: var(--brand);
  color: var(--card);
}

@media (max-width: 860px) {
  body {
    flex-direction: column;
    align-items: center;
    gap: 20px;
    padding: 0 0 20px;
  }
  iframe {
    position: static;
    width: 100%;
    height: 100dvh;
    border-radius: 0;
    box-shadow: none;
  }
  aside {
    max-width: calc(100% - 24px);
  }
}
