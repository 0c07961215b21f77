<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <title>New Home Sales</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/app.webmanifest" />
    <meta name="theme-color" content="#f6f5f1" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#121715" media="(prefers-color-scheme: dark)" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        --focus: #123f3a;
        overflow: hidden;
        background: #f6f5f1;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid var(--focus);
        outline-offset: -2px;
      }
      button:focus-visible {
        outline-offset: 1px;
      }
      /* A field shows its focus on its frame. */
      input:focus-visible,
      textarea:focus-visible {
        outline: none;
      }
      @media (prefers-color-scheme: dark) {
        body {
          --focus: #8fd0c3;
          background: #121715;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
