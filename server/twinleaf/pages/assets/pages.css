/* The Blossom palette, type and radii of LOOK.md. The fonts are Latin subsets of the app's. */
@font-face {
  font-family: Fraunces;
  font-weight: 600;
  font-display: swap;
  src: url(fraunces-600.woff2);
}

@font-face {
  font-family: Nunito;
  font-weight: 600;
  font-display: swap;
  src: url(nunito-600.woff2);
}

@font-face {
  font-family: Nunito;
  font-weight: 800;
  font-display: swap;
  src: url(nunito-800.woff2);
}

:root {
  color-scheme: light dark;
  --background: #fff7f9;
  --surface: #ffffff;
  --border: #ede3e9;
  --text: #2b3040;
  --text-muted: #62677a;
  --primary: #2c6aa3;
  --primary-tint: #e6f1fb;
  --accent-tint: #fde7ef;
  --danger: #b8323f;
  --danger-tint: #fde8e9;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #17161f;
    --surface: #23222e;
    --border: #353343;
    --text: #f3f0f6;
    --text-muted: #b0adc0;
    --primary: #92c3ee;
    --primary-tint: #1f3145;
    --accent-tint: #40222f;
    --danger: #ff9aa2;
    --danger-tint: #432226;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 38rem;
  margin: 0 auto;
  padding: 32px 16px;
  background: var(--background);
  color: var(--text);
  font: 600 1rem/1.45 Nunito, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

header,
footer {
  color: var(--text-muted);
  text-align: center;
}

footer {
  font-size: 0.8125rem;
}

main,
form {
  display: grid;
  gap: 12px;
}

main {
  margin: 24px 0 12px;
}

h1 {
  margin: 4px 0 8px;
  color: var(--text);
  font: 600 2.125rem/1.2 Fraunces, serif;
}

h2 {
  margin: 12px 4px 0;
  font-size: 1.125rem;
  font-weight: 800;
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
}

.highlight {
  padding: 24px;
  background: linear-gradient(135deg, var(--primary-tint), var(--accent-tint));
  font: 600 1.375rem/1.35 Fraunces, serif;
  text-align: center;
}

dt {
  font-weight: 800;
}

dd {
  color: var(--text-muted);
}

dd + dt {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
}

a {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  padding: 0 12px;
  color: var(--primary);
  font-weight: 800;
}

label {
  display: grid;
  gap: 4px;
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 800;
}

input,
button {
  width: 100%;
  min-height: 50px;
  padding: 0 12px;
  border-radius: 14px;
  font-family: inherit;
  font-size: 1rem;
}

input {
  border: 1.5px solid var(--border);
  background: var(--background);
  color: var(--text);
  font-weight: 600;
}

button {
  border: 0;
  background: var(--primary);
  color: var(--surface);
  font-weight: 800;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

button.danger {
  background: var(--danger);
}

button.text {
  margin-bottom: -8px;
  background: none;
  color: var(--primary);
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.error {
  padding: 12px;
  border-radius: 14px;
  background: var(--danger-tint);
  color: var(--danger);
}
