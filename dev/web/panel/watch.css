#panel .watch {
  position: relative;
  display: flex;
  box-sizing: content-box;
  width: 192px;
  margin: 0 auto;
  overflow: hidden;
  border: 8px solid #38414c;
  border-radius: 32px;

  &.round {
    border-radius: 50%;
  }

  .buzz {
    position: absolute;
    inset: -8px;
    border-radius: inherit;
    animation: buzz 600ms;
  }
}

@keyframes buzz {
  from {
    box-shadow: inset 0 0 0 12px var(--accent);
  }
}
