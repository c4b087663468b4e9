/* Slate in both themes, so that nobody takes the panel for a part of the app. */
#panel {
  --ground: #2a313b;
  --card: #1d2229;
  --text: #f2f5f8;
  --quiet: #aeb5bb;
  --outline: #747d87;
  --accent: #f3aa3c;
  --danger: #f48491;

  background: var(--ground);
  color: var(--text);
  color-scheme: dark;
  font:
    14px/1.4 system-ui,
    sans-serif;

  * {
    box-sizing: border-box;
  }

  :focus-visible {
    outline: 2px solid var(--text);
    outline-offset: 1px;
    box-shadow: none;
  }

  aside {
    padding: 10px 12px;
  }

  :is(h2, h3, p) {
    margin: 0;
  }

  h2 {
    padding-left: 14px;
    font-size: 17px;
  }

  h3 {
    color: var(--accent);
    font-size: 14px;
  }

  p {
    color: var(--quiet);
    font-size: 13px;
  }

  code {
    color: var(--text);
    font-weight: 700;
    user-select: all;
  }

  details {
    padding-bottom: 8px;
    border-bottom: 1px solid var(--ground);
    overflow-wrap: anywhere;
    white-space: pre-line;
  }

  summary small {
    display: block;
    color: var(--quiet);
  }

  .problem {
    color: var(--danger);
  }

  :is(.top, .switch) {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 32px;
  }

  :is(section, form) {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 8px;
  }

  section {
    margin-top: 10px;
    padding: 12px 14px;
    border-radius: 12px;
    background: var(--card);
  }

  :is(.row, .modes) {
    display: grid;
    grid-auto-columns: minmax(0, 1fr);
    grid-auto-flow: column;
    gap: 8px;
  }

  button,
  form input,
  .modes label {
    min-height: 40px;
    padding: 0 12px;
    border: 1px solid var(--outline);
    border-radius: 8px;
    background: none;
    color: inherit;
    font: inherit;
  }

  :is(button, summary, .switch, .modes label) {
    cursor: pointer;
  }

  button:hover {
    border-color: var(--text);
  }

  button:active {
    opacity: 0.7;
  }

  button[type='submit'] {
    border-color: var(--accent);
    background: var(--accent);
    color: var(--card);
    font-weight: 600;
  }

  input {
    margin: 0;
    accent-color: var(--accent);
  }

  form input {
    width: 100%;
    margin-top: 2px;
  }

  form input[aria-invalid='true'] {
    border: 2px solid var(--danger);
  }

  .modes label {
    display: flex;
    align-items: center;
    gap: 8px;
  }

  .modes label:has(:checked) {
    border-color: var(--accent);
  }

  .switch input {
    width: 42px;
    height: 24px;
    border-radius: 12px;
    appearance: none;
    background: radial-gradient(circle, var(--card) 8px, transparent 9px) left /
      24px no-repeat var(--outline);
    cursor: inherit;
  }

  .switch input:checked {
    background-color: var(--accent);
    background-position: right;
  }
}
