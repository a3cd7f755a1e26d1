<!doctype html>
<html lang="fr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <title>Espace copropriétaire</title>
    <link rel="icon" href="/app/favicon.svg" />
    <link rel="apple-touch-icon" href="/app/icon.png" />
    <link rel="manifest" href="/app/manifest.json" />
    <style>
      :root {
        --ground: #ffffff;
        --focus: #17469e;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --ground: #0c1320;
          --focus: #9dbeff;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: var(--ground);
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url('/app/favicon.svg') center / 72px no-repeat;
      }
      /* Two rings, drawn inside the edge: one shows on any fill, and no scrolling parent can clip them. */
      :focus-visible {
        outline: 2px solid var(--focus) !important;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px var(--ground);
      }
      /* Inside the red border, which it would otherwise hide. */
      [aria-invalid='true']:focus-visible {
        outline-offset: -5px;
      }
      h1:focus-visible {
        outline: none !important;
      }
      h1:focus-visible,
      input:focus-visible,
      textarea:focus-visible {
        box-shadow: none;
      }
    </style>
  </head>
  <body>
    <noscript>Cette application a besoin de JavaScript. This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
