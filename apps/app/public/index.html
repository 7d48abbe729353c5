<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FFFFFF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#14171C" media="(prefers-color-scheme: dark)" />
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      /* The two tokens that are needed outside React: before it starts, and for :focus-visible. */
      :root {
        --surface: #ffffff;
        --action: #0b47a8;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --surface: #14171c;
          --action: #9cc2ff;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: var(--surface);
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      dialog::backdrop {
        background: none;
      }
      textarea {
        field-sizing: content;
      }
      :focus-visible {
        outline: 2px solid var(--action);
      }
      /* The frame around a text box draws its ring. */
      :is(input, textarea):focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. <span lang="de">Diese App braucht JavaScript.</span></noscript>
    <div id="root"></div>
  </body>
</html>
