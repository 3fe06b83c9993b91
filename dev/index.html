<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Mynah</title>
    <link rel="icon" href="data:," />
    <style>
      /* FONT_FACES */
      html,
      body,
      #root {
        display: flex;
        width: 100%;
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        flex-direction: column;
      }
      /* A phone has overlay scrollbars, and its inputs grow with their text and have no outline. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      /* A browser would scroll the sheet's container to an input that is focused while the sheet opens. */
      [role='dialog'] > div {
        overflow: clip !important;
      }
      /* On a phone, left-aligned text follows the layout direction. */
      button {
        text-align: start;
      }
      [style*='text-align: left'] {
        text-align: -webkit-match-parent !important;
      }
      /* Metro resolves Platform.select to its native branch, which gives sortable items a second shadow. */
      [style*='drop-shadow'] {
        box-shadow: none !important;
      }
      /* A covered screen keeps its layout, as on a phone. Otherwise a list measures each row as 0 and renders them all. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* On a desktop, the body is a phone-sized frame. The transform contains fixed elements. */
      @media (min-width: 900px) and (hover: hover) {
        html {
          align-items: center;
          justify-content: center;
          background: #dfe1e6;
        }
        body {
          width: 390px;
          height: min(844px, 100% - 32px);
          border-radius: 32px;
          box-shadow: 0 12px 48px rgb(15 23 42 / 20%);
          transform: translateZ(0);
        }
      }
    </style>
  </head>
  <body>
    <main id="root" data-api-url="API_URL"></main>
    <script src="/dev/main.bundle?platform=web&dev=true"></script>
  </body>
</html>
