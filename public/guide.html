<!doctype html>
<html lang="fr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <title>Guide du copropriétaire</title>
    <link rel="icon" href="/app/favicon.svg" />
    <style>
      :root {
        --ground: #ffffff;
        --text: #111b2e;
        --action: #17469e;
        --hairline: #d8dde6;
      }
      @media screen and (prefers-color-scheme: dark) {
        :root {
          --ground: #0c1320;
          --text: #eef2f9;
          --action: #9dbeff;
          --hairline: #2b3750;
        }
      }
      body {
        max-width: 34em;
        margin: 0 auto;
        padding: 8px 20px 48px;
        background: var(--ground);
        color: var(--text);
        font: 1.3125rem/1.5 Barlow, sans-serif;
        font-synthesis: none;
        overflow-wrap: break-word;
      }
      h1,
      h2 {
        font-family: BarlowSemiCondensed, sans-serif;
        line-height: 1.2;
      }
      h1 {
        font-size: min(1.6em, 14vw);
      }
      h2 {
        margin: 1.6em 0 0.6em;
        padding: 0.4em 0 0.3em;
        border-bottom: 1px solid;
        font-size: min(1.35em, 13vw);
        break-after: avoid;
      }
      strong,
      a {
        font-family: BarlowSemiBold, sans-serif;
      }
      ol,
      ul {
        padding-left: 1.3em;
      }
      li {
        margin: 0.5em 0;
      }
      nav ul {
        padding: 0;
        list-style: none;
      }
      nav li {
        margin: 0;
        border-bottom: 1px solid var(--hairline);
      }
      a {
        display: block;
        padding: 0.5em 0;
        color: var(--action);
      }
      @media print {
        body {
          font-size: 14pt;
        }
        nav,
        footer {
          display: none;
        }
      }
    </style>
  </head>
  <body>
    <main></main>
    <footer>
      <a href="#top">Revenir en haut du guide</a>
      <p>Pour retrouver votre espace, fermez cette page.</p>
    </footer>
  </body>
</html>
