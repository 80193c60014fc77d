*,
::before,
::after {
  box-sizing: border-box;
}
* {
  margin: 0;
  padding: 0;
}

html {
  --controls-height: calc(101px + env(safe-area-inset-bottom));
  background: var(--app-page);
  color: var(--app-text);
  font:
    15px/1.4 var(--font-regular),
    var(--font-mono),
    sans-serif;
  overflow-anchor: none;
  overflow-wrap: break-word;
  scroll-padding-bottom: calc(var(--controls-height) + 8px);
  touch-action: manipulation;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: 100%;
}

h2,
dd,
legend,
label,
.label,
button {
  font-family: var(--font-semibold), var(--font-mono), sans-serif;
  font-weight: normal;
}
h2 {
  font-size: 17px;
}
ol,
ul {
  list-style: none;
}
sub,
sup {
  font-size: max(11px, 0.75em);
  line-height: 0;
}
:focus-visible {
  outline: 2px solid var(--app-primary);
  outline-offset: 2px;
}
input[type='range']:focus-visible {
  outline-offset: -6px;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
.hint {
  color: var(--app-textSecondary);
  font-size: 13px;
}
.error {
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--app-dangerTint);
  color: var(--app-danger);
  font-size: 14px;
}
.icon {
  flex: none;
  width: 24px;
  height: 24px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.swatch {
  display: inline-block;
  width: 12px;
  height: 12px;
  margin-right: 6px;
  border: 1.5px solid;
  border-radius: 4px;
  vertical-align: -1px;
}
