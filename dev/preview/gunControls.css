.control-panel .gun-controls {
  grid-column: 1 / -1;
}

.gun-controls section {
  border: 1px solid #ff8a2b59;
}

.gun-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  gap: 12px 44px;
  margin-top: 4px;
}

.gun-columns > div {
  display: flex;
  flex-direction: column;
  gap: 10px;
}

.key-legend {
  display: grid;
  grid-template-columns: auto 1fr;
  align-content: start;
  gap: 10px 12px;
  margin: 0;
}

.key-legend dt,
.adjustment-keys {
  display: flex;
  align-items: flex-start;
  gap: 4px;
}

.gun-controls kbd {
  min-width: 12px;
  text-align: center;
}

.key-legend dd {
  margin: 2px 0 0;
  color: #9ca7b3;
}

.key-legend strong {
  color: #f2f4f6;
  font-family: Barlow_600SemiBold, sans-serif;
  font-weight: normal;
}

.control-panel .adjustment {
  display: grid;
  grid-template-columns: 76px auto 1fr 48px;
  gap: 8px;
}

.adjustment input {
  min-width: 0;
}

.adjustment-value {
  color: #ff8a2b;
  font:
    17px BarlowCondensed_600SemiBold,
    sans-serif;
  text-align: right;
  white-space: nowrap;
}

.control-panel button.clock-notice {
  border-color: #ffd04d;
  color: #ffd04d;
}
