<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <!-- A screen's address can hold a record's id, which must not go out with an upload. -->
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="only light" />
    <meta name="theme-color" content="#ffffff" />
    <title>アリーナ観戦帳 Arena Logbook</title>
    <link rel="icon" href="/favicon.png" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        /* As on a phone, only `selectable` text is. A caret left by a tap would slow each screen's opening. */
        -webkit-user-select: none;
        user-select: none;
      }
      #root {
        display: flex;
      }
      /* The launch screen, until the app has drawn. */
      #root:empty::before {
        content: '';
        width: 90px;
        height: 90px;
        margin: auto;
        border-radius: 20px;
        background: url('/apple-touch-icon.png') center / cover;
      }
    </style>
  </head>
  <body>
    <noscript>
      このアプリを使うにはJavaScriptを有効にしてください。
      <span lang="en">Turn on JavaScript to use this app.</span>
    </noscript>
    <div id="root"></div>
  </body>
</html>
