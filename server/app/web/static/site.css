* {
  box-sizing: border-box;
  margin: 0;
}

body {
  min-height: 100dvh;
  background: var(--page);
  color: var(--text);
  font: 400 1rem/1.4 Nunito, ui-rounded, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

h1 { font-size: 1.5rem; font-weight: 900; line-height: 1.2; }
h2 { font-size: 1.0625rem; font-weight: 800; }
strong { font-weight: 800; }
:focus-visible { outline: 3px solid var(--focus); outline-offset: 2px; }

.secondary { color: var(--secondary-text); }
.caption { color: var(--secondary-text); font-size: 0.875rem; font-weight: 600; }
.column { max-width: 36rem; margin-inline: auto; }
.stack { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; }
.stack.compact { gap: 8px; }
.row { display: flex; align-items: center; gap: 12px; }
.row.spread { flex-wrap: wrap; justify-content: space-between; row-gap: 0; }
.centered { justify-items: center; text-align: center; }

.gradient {
  background: url('tile.svg'), var(--gradient);
  background-color: var(--green-edge);
  color: var(--white);
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
  box-shadow: var(--card-shadow);
  color: var(--text);
}

.star {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.9em;
  height: 2.9em;
  background: var(--green-fill);
  color: var(--white);
  font-size: 1.25rem;
  font-weight: 900;
  mask: url('star.svg') center / contain;
}

.star.logo {
  width: 1.9em;
  height: 1.9em;
  padding-bottom: 0.12em;
  background: var(--white);
  color: var(--green-fill);
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.badge {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  border-radius: 16px;
  background: var(--green-badge);
  color: var(--green-text);
  font-size: 24px;
}

.badge.red { background: var(--red-badge); color: var(--red-text); }

/* Controls */

.button,
.link {
  display: grid;
  place-items: center;
  font: inherit;
  font-weight: 800;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button {
  --edge: var(--green-edge);
  width: 100%;
  min-height: 50px;
  margin-bottom: 4px;
  padding: 8px 16px;
  border: 0;
  border-radius: 14px;
  background: var(--green-fill);
  box-shadow: 0 4px 0 var(--edge);
  color: var(--white);
}

.button:active { box-shadow: none; translate: 0 4px; }
.button.red { --edge: var(--red-edge); background: var(--red-fill); }

.button.outline {
  --edge: var(--control-border);
  border: 2px solid var(--edge);
  background: var(--card);
  color: var(--text);
}

.link { min-height: 44px; border-radius: 12px; color: var(--green-text); }
.link:hover { text-decoration: underline; }
.link:active { opacity: 0.7; }
.link.red { color: var(--red-text); }

.field { display: grid; gap: 4px; }
.field label { font-size: 0.875rem; font-weight: 800; }

.field input {
  width: 100%;
  min-height: 50px;
  padding: 8px 12px;
  border: 2px solid var(--control-border);
  border-radius: 12px;
  background: var(--page);
  color: inherit;
  font: inherit;
}

.field input:focus-visible { outline-width: 2px; outline-offset: -2px; }

.message {
  padding: 12px;
  border-radius: 12px;
  background: var(--green-tint);
  color: var(--green-text);
  font-size: 0.875rem;
  font-weight: 600;
}

.message.red { background: var(--red-tint); color: var(--red-text); }

/* Pages with one card on the gradient */

.card-page { display: grid; place-items: center; padding: 20px 16px; }
.card-page > .stack { width: 100%; max-width: 26rem; gap: 20px; }
.card-page .card { padding: 24px 20px 16px; border-radius: 24px; }
.card-page .logo { font-size: 2.5rem; }
.card-page header { gap: 0; }
.wordmark { font-size: 2rem; font-weight: 900; }

@media (max-height: 700px) {
  .card-page .logo { font-size: 1.5rem; }
  .card-page header { display: flex; justify-content: center; align-items: center; gap: 8px; }
  .tagline { display: none; }
}

/* Progress page */

.progress-header { padding: 20px 16px; border-radius: 0 0 28px 28px; }
.progress-header h1 { font-size: 1.75rem; }
.progress-content { padding: 16px 16px 24px; }
.progress-header .column { max-width: 34rem; }

.stats { display: flex; flex-wrap: wrap; gap: 8px; padding: 0; list-style: none; }

.stats li {
  flex: 1 1 0;
  min-width: max-content;
  padding: 12px 10px;
  border-radius: 14px;
  background: var(--header-panel);
  font-size: 0.875rem;
  font-weight: 600;
}

.stats strong { gap: 4px; font-size: 1.25rem; }
.stats .icon { width: 18px; height: 18px; color: var(--gold); fill: currentColor; }

progress {
  width: 100%;
  height: 12px;
  overflow: hidden;
  border: 0;
  border-radius: 6px;
  background: var(--border);
  appearance: none;
}

progress::-webkit-progress-bar { background: none; }
progress::-webkit-progress-value { border-radius: 6px; background: var(--progress); }
progress::-moz-progress-bar { border-radius: 6px; background: var(--progress); }

.calendar {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  grid-template-rows: repeat(7, auto);
  gap: 3px;
}

.day { aspect-ratio: 1; border-radius: 25%; background: var(--border); }
.day.partial { background: var(--heat-partial); }
.day.met { background: var(--progress); }
.day.doubled { background: var(--heat-doubled); }

.legend { display: flex; flex-wrap: wrap; gap: 4px 12px; padding: 0; }
.legend li { display: flex; align-items: center; gap: 4px; }
.legend .day { width: 12px; }
