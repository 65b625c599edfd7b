import { gradients, radius, shadows, themes, TOUCH_TARGET, type Theme } from '@/config/theme';

function variables(colors: object): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');
}

/** The theme's colours as variables, and a class for each tone. */
function themeRules({ scheme, colors, tones }: Theme): string {
  const classes = Object.entries(tones).map(
    ([tone, shades]) => `.${tone} { ${variables(shades)} }`
  );
  const root = variables({ ...colors, link: tones.brand.text });
  return [`:root { color-scheme: ${scheme}; ${root} }`, ...classes].join('\n');
}

function fontFace(weight: string): string {
  return `@font-face { font-family: Inter; font-weight: ${weight}; font-display: swap; src: url(/console/inter/${weight}); }`;
}

const ELEMENTS = `
* { box-sizing: border-box; margin: 0; }
body { background: var(--page); color: var(--body); font: 0.875rem/1.5 Inter, system-ui, sans-serif; }
h1, h2, h3, strong { color: var(--heading); font-weight: 600; }
h1 { font-size: 1.5rem; }
h2 { font-size: 1.125rem; margin-top: 12px; }
h3 { font-size: 1rem; }
a { color: var(--link); font-weight: 600; text-underline-offset: 3px; }
bdi { white-space: pre-wrap; overflow-wrap: anywhere; }
time { white-space: nowrap; }
blockquote { border-left: 3px solid var(--accent); padding: 4px 12px; font-size: 1rem; }
dl { display: grid; grid-template-columns: max-content 1fr; gap: 4px 16px; }
dt, .quiet { color: var(--quiet); }
:focus-visible { outline: 2px solid var(--link); outline-offset: 2px; }
table { width: 100%; border-collapse: collapse; text-align: left; }
th { color: var(--quiet); font-size: 0.75rem; font-weight: 600; text-transform: uppercase; }
th, td { padding: 12px 16px; }
td { border-top: 1px solid var(--line); }
td bdi { display: inline-block; min-width: 5rem; }
td a { text-decoration: none; }
td a:hover bdi { text-decoration: underline; }
`;

const CONTROLS = `
label { display: grid; gap: 4px; font-weight: 600; }
input, textarea, button { min-height: ${TOUCH_TARGET}px; border-radius: ${radius.md}px; font: inherit; }
input, textarea { width: 100%; padding: 8px 12px; border: 1px solid var(--fieldEdge); background: var(--card); color: inherit; font-size: 1rem; font-weight: 400; resize: vertical; }
button { padding: 8px 20px; border: 0; background: var(--solid); color: var(--onSolid); font-weight: 600; cursor: pointer; }
button.outline { border: 1px solid var(--chipEdge); background: var(--card); color: var(--text); }
button:hover { filter: brightness(0.94); }
button:active { filter: brightness(0.85); }
summary { padding: 12px 0; color: var(--text, var(--heading)); font-weight: 600; cursor: pointer; }
`;

const LAYOUT = `
header { display: flex; flex-wrap: wrap; align-items: center; gap: 8px 24px; padding: 12px 24px; background: var(--card); border-bottom: 1px solid var(--line); }
nav { display: flex; flex: auto; flex-wrap: wrap; gap: 4px; }
nav a { padding: 12px 16px; border-radius: ${radius.md}px; color: var(--body); text-decoration: none; }
nav a:hover, nav [aria-current='page'] { background: var(--fill); color: var(--link); }
main.stack { max-width: 1160px; margin: 0 auto; padding: 24px 20px 48px; }
.stack { display: grid; grid-template-columns: minmax(0, 1fr); align-content: start; gap: 12px; }
.row { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; }
.columns { display: grid; gap: 24px; align-items: start; }
@media (min-width: 60rem) {
  .columns { grid-template-columns: 1fr 20rem; }
  .columns > section { position: sticky; top: 0; }
}
.lone { display: grid; place-items: center; min-height: 100vh; padding: 20px; background: linear-gradient(${gradients.welcome.join()}); }
.lone .card { width: min(100%, 26rem); padding: 32px; border-radius: ${radius.xxl}px; box-shadow: ${shadows.floating}; }
`;

const PARTS = `
.wordmark { color: var(--link); font-size: 1.25rem; font-weight: 600; }
.card { padding: 16px; border-radius: ${radius.lg}px; background: var(--card); box-shadow: ${shadows.card}; overflow: auto hidden; }
.flush { padding: 0; }
.empty { padding: 40px 16px; text-align: center; }
.tag { padding: 2px 10px; border-radius: ${radius.round}px; background: var(--tint); color: var(--text); font-size: 0.75rem; font-weight: 600; white-space: nowrap; }
.notice { padding: 12px 16px; border: 1px solid; border-radius: ${radius.md}px; background: var(--tint); color: var(--text); }
.person { display: flex; align-items: center; gap: 12px; }
.avatar { display: grid; place-items: center; flex: none; width: 2.5em; height: 2.5em; border-radius: 50%; background: var(--tint); color: var(--text); font-size: 1rem; font-weight: 600; }
.profile { display: flex; flex-wrap: wrap; gap: 20px; padding: 24px; }
.profile .avatar { font-size: 2rem; }
.profile .stack { flex: 1 14rem; }
.actions { padding-block: 4px; }
.actions details + details { border-top: 1px solid var(--line); }
.actions form { padding-bottom: 16px; }
.evidence { display: grid; justify-items: start; gap: 8px; padding: 0; list-style: none; }
.evidence li { max-width: 80%; padding: 8px 16px; border-radius: ${radius.xl}px; background: var(--tint); font-size: 1rem; overflow: hidden; }
.evidence small { display: block; color: var(--text); font-size: 0.75rem; }
.evidence .reporter { justify-self: end; }
.search { display: grid; grid-template-columns: minmax(0, 28rem) max-content; align-items: end; gap: 12px; }
.more { justify-self: center; padding: 12px; }
`;

export function stylesheetWith(interWeights: string[]): string {
  return [
    ...interWeights.map(fontFace),
    themeRules(themes.light),
    `@media (prefers-color-scheme: dark) { ${themeRules(themes.dark)} }`,
    ELEMENTS,
    CONTROLS,
    LAYOUT,
    PARTS,
  ].join('\n');
}
