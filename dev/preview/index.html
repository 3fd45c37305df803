<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Yubisaki preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        align-items: center;
        gap: 40px;
        min-height: 100dvh;
        margin: 0;
        background: #cbd3db;
        color: #1a1d1f;
        font:
          14px system-ui,
          sans-serif;
      }
      iframe {
        width: 390px;
        height: min(844px, 96dvh);
        border: 0;
        border-radius: 24px;
        background: #f5f7fa;
      }
      aside {
        width: 280px;
        padding-bottom: 20px;
      }
      h2 {
        margin: 20px 0 8px;
        font-size: 13px;
        color: #3b4b57;
      }
      button {
        display: block;
        width: 100%;
        margin-top: 6px;
        padding: 10px 14px;
        border: 0;
        border-radius: 12px;
        background: #fff;
        font: inherit;
        text-align: left;
        cursor: pointer;
      }
      button:disabled {
        opacity: 0.5;
      }
      @media (max-width: 500px) {
        iframe {
          width: 100vw;
          height: 100dvh;
          border-radius: 0;
        }
      }
    </style>
  </head>
  <body>
    <iframe src="./app.html" title="Yubisaki"></iframe>
    <aside></aside>
    <script type="module" src="./panelButtons.ts"></script>
  </body>
</html>
