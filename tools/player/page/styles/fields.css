.field:empty {
  display: none;
}
fieldset {
  min-width: 0;
  border: 0;
}
legend {
  margin-bottom: 8px;
}
legend,
label,
.label {
  font-size: 14px;
}

/* An invisible copy of the text gives the box its height. */
.text-box-sizer {
  position: relative;
}
.text-box,
.text-box-sizer::after {
  display: block;
  padding: 12px;
  border: 1px solid var(--line);
  /* iOS zooms in on a focused box with text under 16px. */
  font:
    16px/22px var(--font-mono),
    var(--font-regular),
    monospace;
  white-space: pre-wrap;
}
.text-box-sizer::after {
  content: attr(data-text) ' ';
  max-height: 246px;
  overflow: hidden;
  visibility: hidden;
}
.text-box {
  position: absolute;
  width: 100%;
  height: 100%;
  border-radius: 12px;
  background: var(--app-card);
  color: inherit;
  resize: none;
  appearance: none;
}
.text-box:focus {
  border-color: var(--app-primary);
  outline: none;
  box-shadow: inset 0 0 0 1px var(--app-primary);
}
.text-box[aria-invalid='true'] {
  border-color: var(--app-danger);
  box-shadow: inset 0 0 0 1px var(--app-danger);
}

.toggle {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 48px;
}
.toggle input {
  flex: none;
  width: 52px;
  height: 32px;
  border: 0;
  border-radius: 16px;
  background: radial-gradient(
      circle,
      var(--app-card) 11.5px,
      transparent 12.5px
    )
    left / 32px no-repeat var(--line);
  appearance: none;
}
.toggle input:checked {
  background-color: var(--app-primary);
  background-position: right;
}
@media (prefers-reduced-motion: no-preference) {
  .toggle input {
    transition: background 0.15s;
  }
}

.slider {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 0 12px;
  margin-bottom: -12px;
  font-size: 14px;
}
.slider input {
  grid-column: span 2;
}

[type='range'] {
  --track: linear-gradient(var(--app-primary), var(--app-primary)) left /
    calc(12px + var(--ratio) * (100% - 24px)) 100% no-repeat var(--app-border);
  width: 100%;
  min-width: 0;
  height: 48px;
  border-radius: 24px;
  outline-offset: -2px;
  background: none;
  appearance: none;
  cursor: pointer;
}
[type='range']::-webkit-slider-runnable-track {
  height: 6px;
  border-radius: 3px;
  background: var(--track);
}
[type='range']::-moz-range-track {
  height: 6px;
  border-radius: 3px;
  background: var(--track);
}
/* iOS drags only by the thumb, so the thumb is larger than its painted disc. */
[type='range']::-webkit-slider-thumb {
  width: 24px;
  height: 48px;
  margin-top: -21px;
  border: 0;
  border-radius: 0;
  background: radial-gradient(
    circle,
    var(--app-primary) 10.5px,
    transparent 11.5px
  );
  box-shadow: none;
  appearance: none;
}
[type='range']::-moz-range-thumb {
  width: 22px;
  height: 22px;
  border: 0;
  border-radius: 50%;
  background: var(--app-primary);
}

.operation-bar,
.arguments {
  display: flex;
  gap: 8px;
}
.operation-bar {
  flex-wrap: wrap;
  padding-top: 4px;
}
.operation-bar > * {
  flex: 1 1 auto;
  max-width: 100%;
}
.arguments {
  align-items: flex-start;
}
.argument {
  position: relative;
  flex: 1 1 auto;
  width: 72px;
  min-width: 0;
}
.argument label {
  position: absolute;
  z-index: 1;
  top: -8px;
  left: 8px;
  padding: 0 4px;
  background: var(--app-card);
  color: var(--app-textSecondary);
  font-size: 12px;
  line-height: 16px;
  white-space: nowrap;
}

.history {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  font-size: 13px;
}
.history li {
  padding: 2px 8px;
  border-radius: 8px;
  background: var(--neutral-fill);
}
