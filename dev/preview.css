html,
body,
#root {
  display: flex;
  width: 100%;
  height: 100%;
  margin: 0;
  overflow: hidden;
}

.stage,
iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

aside {
  display: none;
}

@media (min-width: 700px) and (min-height: 500px) {
  .stage {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 40px;
    background: #ddd9d0;
  }

  iframe {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 48px);
    border: 8px solid #1a1d1c;
    border-radius: 32px;
  }

  .stage:has(:checked) iframe {
    width: 844px;
    height: 390px;
  }

  aside {
    display: block;
    max-width: 240px;
    color: #3d4745;
    font:
      15px/1.5 Inter-Regular,
      sans-serif;
  }
}
