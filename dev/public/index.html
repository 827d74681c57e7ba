<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      /* Approximates the line break strategies that AppText selects on a phone. */
      body {
        text-wrap-style: pretty;
      }
      [style*='text-align: center'] {
        text-wrap-style: balance;
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* A covered screen keeps its size on a phone. Without one, FlashList mounts all of its rows. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* A browser mirrors the camera preview; a phone's rear camera does not. */
      video {
        transform: none !important;
      }
      /* The app draws its own focus outline. */
      input,
      textarea {
        outline: none;
      }
      /* On a phone an icon never shrinks, and a field has no intrinsic minimum width. */
      svg {
        flex-shrink: 0;
      }
      input,
      textarea {
        min-width: 0;
      }
      /* A phone's multiline field grows with its text. */
      textarea {
        field-sizing: content;
        text-wrap-style: auto;
      }
      .photo-picker {
        width: 420px;
        border: 0;
        border-radius: 16px;
        font: 14px system-ui;
      }
      .photo-picker form {
        display: grid;
        grid-template-columns: 1fr 1fr;
        gap: 8px;
      }
      .photo-picker label {
        grid-column: span 2;
      }
      .photo-picker button {
        padding: 6px;
        border: 0;
        border-radius: 10px;
        font-size: 12px;
      }
      .photo-picker img {
        width: 100%;
        height: 84px;
        object-fit: cover;
        border-radius: 6px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
