/*
 * The body is the app's area, and the panel lies outside it. The transform makes the body the
 * frame of whatever is fixed, so the app's dialogs and sheets cover the app alone.
 */
html body {
  transform: translateZ(0);
}

#panel {
  position: absolute;
}

@media (min-width: 760px) {
  html {
    --panel-width: 360px;
  }

  html:has(#panel .folded) {
    --panel-width: 44px;
  }

  html:has(#panel:empty) {
    --panel-width: 0px;
  }

  html body {
    margin-right: var(--panel-width);
  }

  #panel {
    inset: 0 auto 0 100%;
    width: var(--panel-width);
    overflow-y: auto;
  }

  #panel .folded {
    padding: 12px 0;
  }

  #panel .folded .top button {
    width: 44px;
    padding: 16px 0;
    border: 0;
    writing-mode: vertical-rl;
  }
}

@media not (min-width: 760px) {
  html:root {
    overflow-y: auto;
    scrollbar-width: none;
  }

  #panel {
    inset: 100% 0 auto;
  }
}
