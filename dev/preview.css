.preview {
  display: flex;
  flex: 1;
  min-width: 0;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: #dfe7d8;
}

#phone {
  position: relative;
  display: flex;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 32px);
  overflow: hidden;
  border-radius: 28px;
  box-shadow: 0 12px 40px #18201a33;
}

.panel {
  width: 380px;
  max-height: min(844px, 100vh - 32px);
  overflow-y: auto;
  color: #18201a;
  font:
    14px system-ui,
    sans-serif;
}

.panel details {
  margin-bottom: 8px;
  padding: 12px 16px;
  border-radius: 12px;
  background: #fafbf8;
}

.panel summary {
  cursor: pointer;
  font-weight: 600;
}

.panel .row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  margin-top: 8px;
}

.panel .row > button,
.panel select,
.panel input:not([type='checkbox']) {
  padding: 6px 10px;
  border: 1px solid #7c877b;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
}

/* A phone-sized window shows the app alone. */
@media (max-width: 820px) {
  #phone {
    width: 100%;
    height: 100%;
    border-radius: 0;
  }

  .panel {
    display: none;
  }
}
