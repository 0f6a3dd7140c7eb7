<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#101214" />
    <title>%WEB_TITLE%</title>
    <link rel="preload" href="/fonts/WantedSans-Medium.ttf" as="font" crossorigin />
    <link rel="preload" href="/fonts/WantedSans-Bold.ttf" as="font" crossorigin />
    <link rel="preload" href="/fonts/WantedSans-ExtraBold.ttf" as="font" crossorigin />
    <style>
      @font-face {
        font-family: WantedSansMedium;
        src: url(/fonts/WantedSans-Medium.ttf);
        font-display: swap;
      }
      @font-face {
        font-family: WantedSansBold;
        src: url(/fonts/WantedSans-Bold.ttf);
        font-display: swap;
      }
      @font-face {
        font-family: WantedSansExtraBold;
        src: url(/fonts/WantedSans-ExtraBold.ttf);
        font-display: swap;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        background: #101214;
        color-scheme: dark;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Drawn inside the control, so that no card or scroller cuts it off. */
      #root :focus-visible {
        outline: 3px solid #89ceff;
        outline-offset: -3px;
        box-shadow: inset 0 0 0 5px #101214;
      }
      #root input:focus-visible,
      #root textarea:focus-visible {
        outline-width: 2px;
        outline-offset: -2px;
        box-shadow: none;
      }
      /* See list-host.web.tsx. */
      #root [data-holds-list] {
        display: flex !important;
      }
      #root [data-holds-list][aria-hidden='true'] {
        visibility: hidden;
      }
      dialog::backdrop {
        background: none;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use this app.</noscript>
    <div id="root"></div>
  </body>
</html>
