html {
  height: 100%;
  overflow: hidden;
  background: #e9eef3;
  -webkit-font-smoothing: antialiased;
}

@media (prefers-color-scheme: dark) {
  html {
    background: #101317;
  }
}

body {
  height: 100%;
  margin: 0;
}

#app {
  display: flex;
  height: 100%;
}

/* Two tones, so that the ring shows on white cards, on the accent and on the header. */
:is(a, button, [tabindex='0']):focus-visible {
  outline: 2px solid #0f6db6;
  outline-offset: -2px;
  box-shadow: 0 0 0 2px #fff;
}

/* A field shows its focus on the pill around it. */
#app :is(input, textarea),
[aria-modal] :is(input, textarea) {
  outline: none;
}
