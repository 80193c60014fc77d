button,
.chip {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 48px;
  min-height: 48px;
  padding: 0 12px;
  border: 0;
  border-radius: 24px;
  background: var(--app-primaryTint);
  color: var(--app-primary);
  font-size: 15px;
  cursor: pointer;
  user-select: none;
}
button:active,
.radio:active {
  opacity: 0.65;
}
button[aria-disabled='true'] {
  opacity: 0.4;
  cursor: default;
}
button.primary {
  background: var(--app-primary);
  color: var(--app-onPrimary);
}
button.round {
  flex: none;
  width: 48px;
  padding: 0;
}
button.round.primary .icon {
  fill: currentColor;
}
button.plain {
  background: none;
}

.button-row,
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.button-row > button {
  flex: 1 1 auto;
}

.chip {
  padding: 0 14px;
  border: 1px solid var(--app-border);
  background: none;
  color: var(--app-text);
  font-size: 14px;
}
.radio {
  position: relative;
}
.radio input {
  position: absolute;
  width: 100%;
  height: 100%;
  border: 0;
  border-radius: 24px;
  background: none;
  appearance: none;
  cursor: pointer;
}
.radio :checked + .chip {
  border-color: var(--app-primary);
  background: var(--app-primaryTint);
  box-shadow: inset 0 0 0 1px var(--app-primary);
  color: var(--app-primary);
}
