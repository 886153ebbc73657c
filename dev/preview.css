.notice {
  margin: 40vh 24px;
  font: 18px system-ui;
  text-align: center;
}

.time-input {
  padding: 12px;
  border: 1px solid;
  border-radius: 6px;
  font: 32px Oxanium_700Bold;
  text-align: center;
}

@media (min-width: 1101px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    overflow: hidden;
    background: #d9dbe6;
  }

  /* The body is the phone. Its transform keeps the app's dialogs, which are fixed, inside the frame. */
  html body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    margin: 0 380px 0 0;
    overflow: visible;
    border-radius: 2px;
    box-shadow: 0 0 0 10px #1b1d2b;
    transform: translate(0);
  }

  #panel {
    position: absolute;
    inset: 0 auto 0 calc(100% + 40px);
    width: 340px;
    overflow: auto;
    color: #1b1d2b;
    font: 14px system-ui;
  }

  #panel fieldset {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    margin: 0 0 12px;
    border: 1px solid #8b8fa3;
    border-radius: 6px;
  }

  #panel p {
    width: 100%;
    margin: 0;
  }

  #panel button {
    padding: 6px 10px;
  }
}
