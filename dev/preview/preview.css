:root {
  color-scheme: dark;
  accent-color: #ff8a2b;
  background: #05070a;
}

.preview {
  display: flex;
  flex: 1;
  min-width: 0;
}

.app-frame {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: clip;
  background: #0d1013;
  user-select: none;
}

.app-frame * {
  scrollbar-width: none;
}

.framed {
  align-items: center;
  justify-content: center;
  gap: 32px;
  padding: 0 24px;
}

.framed .app-frame {
  flex: none;
  box-sizing: border-box;
  width: 390px;
  height: min(844px, 100vh - 24px);
  padding: 28px 0 12px;
  border-radius: 40px;
  outline: 2px solid #323a44;
}

.control-panel {
  display: grid;
  flex: 0 1 720px;
  grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
  gap: 12px;
  box-sizing: border-box;
  max-height: 100vh;
  padding: 12px 0;
  overflow-y: auto;
  color: #f2f4f6;
  font:
    14px/1.35 Barlow_400Regular,
    sans-serif;
}

.control-panel section {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 14px 16px;
  border-radius: 12px;
  background: #12161a;
}

.control-panel h2 {
  margin: 0;
  font:
    20px BarlowCondensed_600SemiBold,
    sans-serif;
}

.control-panel p {
  margin: 0;
  color: #9ca7b3;
}

.control-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.control-panel :is(button, select, input[type='text']) {
  min-width: 0;
  padding: 6px 10px;
  border: 1px solid #323a44;
  border-radius: 8px;
  background: #222830;
  color: inherit;
  font: inherit;
}

.control-panel :is(button, select, label) {
  cursor: pointer;
}

.control-panel kbd {
  padding: 1px 6px;
  border: 1px solid #323a44;
  border-radius: 4px;
  background: #222830;
  color: #f2f4f6;
  font: inherit;
}
