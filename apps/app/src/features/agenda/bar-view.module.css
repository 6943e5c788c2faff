.bar {
  position: absolute;
  display: flex;
  align-items: center;
  gap: 4px;
  padding-inline: 6px;
  contain: strict;
  outline-offset: -2px;
  text-decoration: none;
  white-space: nowrap;
}

.bar:hover {
  opacity: 0.88;
}

.bar:active {
  opacity: 0.7;
}

.bar[data-continues-before='false'] {
  margin-inline-start: 2px;
  border-start-start-radius: 5px;
  border-end-start-radius: 5px;
}

.bar[data-continues-after='false'] {
  margin-inline-end: 2px;
  border-start-end-radius: 5px;
  border-end-end-radius: 5px;
}

.bar time {
  font-variant-numeric: tabular-nums;
}

.bar bdi {
  min-width: 0;
  overflow: clip;
  font-weight: 600;
}

/* In a compact bar, an ellipsis would take a third of a day's width. */
.bar[href] bdi {
  text-overflow: ellipsis;
}

.bar:not([href]) {
  gap: 2px;
  padding-inline: 3px;
  font-size: 11px;
  pointer-events: none;
}
