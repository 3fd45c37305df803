<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>ゆびさき</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Inter;
        font-weight: 400;
        src: url(../../src/assets/fonts/Inter-Regular.ttf);
      }
      @font-face {
        font-family: Inter;
        font-weight: 600;
        src: url(../../src/assets/fonts/Inter-SemiBold.ttf);
      }
      @font-face {
        font-family: Inter;
        font-weight: 700;
        src: url(../../src/assets/fonts/Inter-Bold.ttf);
      }
      html,
      body,
      #root {
        display: flex;
        width: 100%;
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      /* A phone falls back to its Japanese system font; a desktop browser may choose a serif one. */
      body * {
        font-family:
          Inter, 'Hiragino Sans', 'Noto Sans CJK JP', sans-serif !important;
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
