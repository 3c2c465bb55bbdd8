<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/180.png" />
    <link rel="preload" href="/fonts/Regular-latin.woff2" as="font" crossorigin />
    <link rel="preload" href="/fonts/Medium-latin.woff2" as="font" crossorigin />
    <link rel="preload" href="/fonts/SemiBold-latin.woff2" as="font" crossorigin />
    <link rel="preload" href="/fonts/Bold-latin.woff2" as="font" crossorigin />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #201925;
        color: #b8a5c4;
        color-scheme: dark;
        scrollbar-color: #ffffff59 transparent;
      }
      #root {
        display: flex;
      }
      /* A spinner, until the app has loaded and draws itself here. */
      #root:empty::after {
        content: '';
        width: 32px;
        height: 32px;
        margin: auto;
        border: 4px solid #351c3c;
        border-top-color: #b954ec;
        border-radius: 50%;
        animation: spin 1s linear infinite;
      }
      @keyframes spin {
        to {
          rotate: 1turn;
        }
      }
      /* Text fields show their focus on their own border. */
      :where(:not(input, textarea)):focus-visible {
        outline: 2px solid #fff;
        outline-offset: -2px;
      }
      /* A screen takes the focus only so that Tab starts from its top. */
      main:focus-visible {
        outline: none;
      }
      /* Icons keep their size beside long text, as they do on phones. */
      svg {
        flex-shrink: 0;
      }
      /* A slider's thumb cannot be styled inline. */
      [type='range']::-webkit-slider-thumb {
        appearance: none;
        width: 24px;
        height: 24px;
        border-radius: 50%;
        background: #fff;
      }
      /*
 * Each weight comes whole, and as its Latin letters alone, which are a third of the size and all
 * that most pages need. The files were made from the phones' with fontTools:
 *   pyftsubset Montserrat_700Bold.ttf --flavor=woff2 --no-hinting --layout-features+=tnum \
 *     --name-IDs='*' --unicodes='*'      (or the range below)
 */

      @font-face {
        font-family: Montserrat-Regular;
        src: url(/fonts/Regular.woff2);
      }
      @font-face {
        font-family: Montserrat-Regular;
        src: url(/fonts/Regular-latin.woff2);
        font-display: swap;
        unicode-range: U+0-17F, U+218-21B, U+2000-20BF, U+2122, U+2190-2212;
      }

      @font-face {
        font-family: Montserrat-Medium;
        src: url(/fonts/Medium.woff2);
      }
      @font-face {
        font-family: Montserrat-Medium;
        src: url(/fonts/Medium-latin.woff2);
        font-display: swap;
        unicode-range: U+0-17F, U+218-21B, U+2000-20BF, U+2122, U+2190-2212;
      }

      @font-face {
        font-family: Montserrat-SemiBold;
        src: url(/fonts/SemiBold.woff2);
      }
      @font-face {
        font-family: Montserrat-SemiBold;
        src: url(/fonts/SemiBold-latin.woff2);
        font-display: swap;
        unicode-range: U+0-17F, U+218-21B, U+2000-20BF, U+2122, U+2190-2212;
      }

      @font-face {
        font-family: Montserrat-Bold;
        src: url(/fonts/Bold.woff2);
      }
      @font-face {
        font-family: Montserrat-Bold;
        src: url(/fonts/Bold-latin.woff2);
        font-display: swap;
        unicode-range: U+0-17F, U+218-21B, U+2000-20BF, U+2122, U+2190-2212;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
