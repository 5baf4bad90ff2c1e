<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#fafafa" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#18181b" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/180.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: light dark;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #fafafa;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #18181b;
        }
      }
      #root {
        display: flex;
      }
      #opening {
        display: grid;
        gap: 16px;
        margin: auto;
        font: 16px system-ui;
        text-align: center;
      }
      #opening a {
        padding: 12px;
        animation: hidden 20s steps(1);
      }
      @keyframes hidden {
        from,
        to {
          visibility: hidden;
        }
      }
      :focus-visible {
        outline: 2px solid #6b84f5;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root">
      <p id="opening" role="status">
        Loading…
        <a href="">Try again</a>
      </p>
    </div>
  </body>
</html>
