// The app's look, for the server's pages and mail.
export const LIGHT = {
  surface: '#ffffff',
  canvas: '#f8fafc',
  border: '#e2e8f0',
  text: '#0f172a',
  secondary: '#475569',
  muted: '#64748b',
  accent: '#c2410c',
  tint: '#fff7ed',
  danger: '#b91c1c',
};

export const DARK: typeof LIGHT = {
  surface: '#1e293b',
  canvas: '#0f172a',
  border: '#334155',
  text: '#f1f5f9',
  secondary: '#cbd5e1',
  muted: '#94a3b8',
  accent: '#fb923c',
  tint: '#431407',
  danger: '#f87171',
};

export const SYSTEM_FONT = 'system-ui, -apple-system, Roboto, sans-serif';
export const MONO_FONT = 'ui-monospace, Menlo, Consolas, monospace';

const variables = (colors: typeof LIGHT) =>
  Object.entries(colors)
    .map(([role, color]) => `--${role}: ${color};`)
    .join(' ');

export const STYLESHEET = `
:root { color-scheme: light dark; --action: #cf4500; --danger-action: #dc2626; ${variables(LIGHT)} }
@media (prefers-color-scheme: dark) { :root { ${variables(DARK)} } }

* { box-sizing: border-box; margin: 0; }
body {
  display: flex; flex-direction: column; align-items: center; min-height: 100dvh;
  background: var(--surface); color: var(--text);
  font: 1rem/1.5 ${SYSTEM_FONT}; overflow-wrap: anywhere;
}
main { display: grid; gap: 24px; width: 100%; max-width: 27rem; padding: 32px 24px; }
main:has(article) { max-width: 44rem; }
header { display: grid; gap: 8px; justify-items: center; text-align: center; text-wrap: balance; }
header img { margin-bottom: 8px; }
header strong { display: block; color: var(--text); font-weight: 600; }
h1 { font-size: 1.375rem; line-height: 1.3; font-weight: 700; letter-spacing: -0.2px; }
h2 { font-size: 1.125rem; font-weight: 600; }
p, li { color: var(--secondary); }
a { color: var(--accent); }
article { display: grid; gap: 24px; }
section, ul { display: grid; gap: 8px; }
ul { padding-left: 20px; }
li::marker { color: var(--accent); }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }

form { display: grid; gap: 16px; }
input, button { font: inherit; }
.field { display: grid; gap: 6px; }
.field label { font-size: 0.875rem; font-weight: 600; }
.field input {
  width: 100%; min-height: 50px; padding: 0 14px; outline-offset: -1px;
  border: 1px solid var(--muted); border-radius: 12px; background: var(--canvas); color: inherit;
}
.field p { font-size: 0.8125rem; color: var(--muted); }
.field [aria-invalid='true'] { border-color: var(--danger); outline-color: var(--danger); }
.field [role='alert'] { font-weight: 600; color: var(--danger); }
#code { font: 600 1.5rem ${MONO_FONT}; letter-spacing: 0.3em; text-align: center; }
.choice { display: flex; gap: 12px; align-items: center; min-height: 44px; }
.choice input { flex: none; width: 24px; height: 24px; accent-color: var(--action); }

button, .button {
  min-height: 50px; padding: 8px 16px; border: 0; border-radius: 12px;
  background: var(--action); color: #fff; font-weight: 600; cursor: pointer;
}
button.deletion { background: var(--danger-action); }
.button { display: grid; place-items: center; text-decoration: none; }
.hint { font-size: 0.875rem; text-align: center; }
button:active, a:active { opacity: 0.7; }
.links { display: flex; flex-wrap: wrap; column-gap: 24px; justify-content: center; }
.links > * {
  display: flex; align-items: center; min-height: 44px; padding: 0; background: none;
  color: var(--accent); font-size: 0.875rem; font-weight: 600; text-decoration: none;
}
footer { margin-top: auto; padding: 8px 24px; }
footer.links > * { color: var(--muted); font-weight: 400; text-decoration: underline; }

@media (min-width: 48rem) {
  body { background: var(--canvas); }
  main {
    margin-top: 10vh; padding: 40px;
    border: 1px solid var(--border); border-radius: 24px; background: var(--surface);
  }
  footer { margin-top: 0; }
}
`;
