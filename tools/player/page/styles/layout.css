.player {
  /* The next card shows under the stage, as a sign that the page scrolls. */
  --reserved-height: calc(var(--controls-height) + 56px);
  padding-bottom: var(--controls-height);
}
.player.explorer {
  --reserved-height: 190px;
  padding-bottom: env(safe-area-inset-bottom);
}

.stage,
.caption,
.details,
.form,
.field {
  display: flex;
  flex-direction: column;
  gap: 8px;
  min-width: 0;
}

.stage {
  padding: 12px 16px;
  border-bottom: 1px solid var(--app-border);
  background: var(--app-card);
}

.scene {
  position: relative;
  flex: none;
  align-self: center;
  width: 100%;
  max-width: 520px;
  aspect-ratio: var(--width) / var(--height);
  user-select: none;
  -webkit-touch-callout: none;
}
/* A tall drawing shrinks to fit the screen, but only while its text stays legible. */
.stage > .scene {
  max-height: max(
    var(--height) * 0.8px,
    100vh - var(--reserved-height) - var(--caption-height, 0px)
  );
}
.scene > svg {
  position: absolute;
  width: 100%;
  height: 100%;
  overflow: visible;
}
.shapes {
  pointer-events: none;
  text-rendering: geometricPrecision;
}
.touch-surface {
  fill: transparent;
}
.scene [role='button'] {
  fill: var(--app-primary);
  fill-opacity: 0;
  cursor: pointer;
}
.scene [role='button']:active {
  fill-opacity: 0.2;
}
.scene [role='button']:focus:not(:focus-visible) {
  outline: none;
}

.legend {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0 12px;
  color: var(--app-textSecondary);
  font-size: 12px;
}

.message {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
}
.message > p {
  grid-area: 1 / 1;
}
.message > [data-spacer]::before {
  content: attr(data-spacer);
  visibility: hidden;
}

.details {
  gap: 12px;
  padding: 12px 16px 16px;
}
.card {
  padding: 16px;
  border-radius: 16px;
  background: var(--app-card);
  box-shadow: 0 1px 3px rgb(0 0 0 / 6%);
}

.counters {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(84px, 1fr));
  gap: 8px;
  padding: 8px 12px;
  text-align: center;
}
.counters > div {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
}
.counters dt {
  color: var(--app-textSecondary);
  font-size: 12px;
}
.counters dd {
  font-size: 17px;
}
.explorer .counters {
  order: 1;
}

.pseudocode {
  padding: 8px 0;
  overflow: hidden;
  font:
    13px/1.4 var(--font-mono),
    var(--font-regular),
    monospace;
  counter-reset: line;
}
.pseudocode li {
  display: flex;
  padding: 2px 2px 2px 0;
  counter-increment: line;
}
.pseudocode li::before {
  content: counter(line);
  flex: none;
  width: 29px;
  padding-right: 8px;
  color: var(--app-textSecondary);
  text-align: right;
}
.pseudocode li > span {
  min-width: 0;
  padding-left: calc(var(--indent) * 0.75ch + 3ch);
  text-indent: -3ch;
}
.pseudocode [aria-current] {
  background: var(--primary-fill);
  box-shadow: inset 3px 0 var(--app-primary);
}
.pseudocode [aria-current]::before {
  color: var(--primary);
}

.form {
  gap: 16px;
}

.controls {
  position: fixed;
  z-index: 2;
  right: 0;
  bottom: 0;
  left: 0;
  height: var(--controls-height);
  padding: 0 16px;
  border-top: 1px solid var(--app-border);
  background: var(--app-card);
}
.position {
  display: flex;
  align-items: center;
  gap: 12px;
  height: 44px;
}
.position span {
  color: var(--app-textSecondary);
  font:
    13px var(--font-mono),
    monospace;
  white-space: pre;
}
.transport {
  display: flex;
  justify-content: space-between;
}

@media (max-width: 639px) and (min-height: 480px) {
  .stage.pinned {
    position: sticky;
    z-index: 1;
    top: 0;
  }
}

@media (min-width: 640px) {
  html {
    --controls-height: calc(65px + env(safe-area-inset-bottom));
  }
  .player.explorer {
    --reserved-height: 80px;
  }
  .columns {
    display: grid;
    grid-template-columns: minmax(360px, 6fr) minmax(0, 5fr);
    align-items: start;
    gap: 12px;
    max-width: 1080px;
    margin: 0 auto;
    padding: 12px 16px;
  }
  .stage {
    border: 0;
    border-radius: 16px;
  }
  .details {
    padding: 0;
  }
  .controls {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 24px;
    padding-bottom: env(safe-area-inset-bottom);
  }
  .position {
    flex: 0 1 520px;
  }
  .transport {
    gap: 8px;
  }
}

@media (min-width: 640px) and (min-height: 600px) {
  .stage {
    position: sticky;
    top: 12px;
  }
}
