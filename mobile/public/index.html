<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#FAFAFA" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#121215" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        -webkit-tap-highlight-color: transparent;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      html {
        background: #fafafa;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #121215;
        }
      }
      :focus-visible:not(input, textarea) {
        outline: 2px solid #6366f1;
        outline-offset: -2px;
      }
      /* Focusing a field in a sheet that is still sliding in would otherwise scroll the sheet's frame. */
      [aria-modal],
      [aria-modal] > div > div {
        overflow: clip !important;
        outline: none !important;
      }
      @media (prefers-reduced-motion: reduce) {
        * {
          transition: none !important;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. Deze app heeft JavaScript nodig.</noscript>
    <div id="root"></div>
  </body>
</html>
