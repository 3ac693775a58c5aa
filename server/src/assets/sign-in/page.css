@font-face {
  font-family: Figtree;
  font-display: swap;
  src: url(Figtree_400Regular.ttf);
}
@font-face {
  font-family: Figtree;
  font-display: swap;
  font-weight: 700;
  src: url(Figtree_700Bold.ttf);
}

:root {
  color-scheme: light dark;
  --ground: #f7f5f0;
  --card: #ffffff;
  --outline: #858f8a;
  --ink: #1c2622;
  --muted: #5c6862;
  --accent: #17694a;
  --on-accent: #ffffff;
  --danger: #a51d2d;
}
@media (prefers-color-scheme: dark) {
  :root {
    --ground: #111614;
    --card: #1c2320;
    --outline: #74817b;
    --ink: #eef2ef;
    --muted: #a2aea8;
    --accent: #6fd6a2;
    --on-accent: #0d1f17;
    --danger: #ff9a9f;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
body {
  background: var(--ground);
  color: var(--ink);
  font:
    0.9375rem/1.4 Figtree,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main,
form {
  display: flex;
  flex-direction: column;
  gap: 10px;
}
main {
  max-width: 440px;
  margin: auto;
  padding: 16px;
}
header,
.intro,
a {
  text-align: center;
}
header p,
.intro,
details p {
  color: var(--muted);
}
h1 {
  font-size: 1.875rem;
  line-height: 1.2;
}
h2 {
  font-size: inherit;
}
form,
details {
  border-radius: 22px;
  background: var(--card);
}
form,
summary {
  padding: 16px;
}
details h2,
details p {
  padding: 0 16px;
}
details p {
  padding-bottom: 16px;
}
summary,
a {
  color: var(--accent);
  font-weight: 700;
  cursor: pointer;
}
a {
  padding: 12px 0;
}

label[for] {
  font-weight: 700;
}
input,
button {
  font: inherit;
  font-size: 1.0625rem;
}
#email,
#code {
  width: 100%;
  min-height: 52px;
  padding: 0 14px;
  border: 1.5px solid var(--outline);
  border-radius: 14px;
  outline-offset: -1px;
  background: none;
  color: inherit;
}
#code {
  font-size: 1.5rem;
  letter-spacing: 0.2em;
  text-align: center;
}
[aria-invalid] {
  --outline: var(--danger);
}
.problem {
  color: var(--danger);
  font-weight: 700;
}
.check {
  display: flex;
  gap: 12px;
  min-height: 44px;
  padding-top: 4px;
}
.check input {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: var(--accent);
}
button {
  min-height: 52px;
  padding: 8px 16px;
  border: 0;
  border-radius: 26px;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 700;
  cursor: pointer;
}
button.erase {
  background: #a51d2d;
  color: #ffffff;
}
button:active {
  opacity: 0.65;
}
