:root {
  color-scheme: light dark;
}
html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
}
body {
  overflow: hidden;
  background: light-dark(#dfdacf, #070a09);
  color: light-dark(#1c2622, #eef2ef);
}

.workbench {
  flex: 1;
  min-width: 0;
  display: flex;
  height: 100%;
  justify-content: center;
  align-items: center;
  gap: 32px;
}
.phone {
  display: flex;
  flex-direction: column;
  width: 100%;
  height: 100%;
  overflow: clip;
}
.panel {
  display: none;
}

@media (min-width: 900px) {
  .phone,
  .panel {
    height: min(844px, 100% - 32px);
  }
  .phone {
    flex: none;
    width: 390px;
    border-radius: 32px;
    box-shadow:
      0 0 0 1px #8884,
      0 12px 40px #0003;
  }
  .panel {
    display: flex;
    flex-direction: column;
    gap: 8px;
    width: 420px;
    overflow-y: auto;
  }
}

.panel,
.second-tab {
  font:
    14px/1.4 Figtree_400Regular,
    system-ui,
    sans-serif;
}
.second-tab {
  margin: auto;
  padding: 24px;
  max-width: 480px;
}
.panel h1 {
  margin: 0 4px;
  font-size: 20px;
}
.panel p,
.panel ul {
  margin: 0;
}
.panel ul {
  padding-left: 18px;
}
.panel small {
  color: light-dark(#4d5853, #a2aea8);
  font-size: 13px;
}
.panel details {
  padding: 10px 14px;
  border-radius: 14px;
  background: light-dark(#f7f5f0, #1c2320);
}
.panel summary {
  cursor: pointer;
  font-weight: 700;
}
.panel .stack {
  display: flex;
  flex-direction: column;
  gap: 8px;
  margin-top: 8px;
}
.panel .row,
.panel label {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}
.panel input[type='number'] {
  width: 64px;
}
.panel input[type='checkbox'] {
  accent-color: #17694a;
}
.panel button,
.panel select,
.panel input:not([type='checkbox']) {
  padding: 5px 10px;
  border: 1px solid light-dark(#c9c5ba, #46524c);
  border-radius: 8px;
  background: light-dark(#fff, #111614);
  color: inherit;
  font: inherit;
}
.panel button:enabled {
  cursor: pointer;
}
.panel button:enabled:hover {
  border-color: light-dark(#17694a, #6fd6a2);
}
.panel button:disabled {
  opacity: 0.5;
}
