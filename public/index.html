<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #282425;
        color: #ffffff;
      }
      #root {
        display: flex;
        overflow: clip;
      }
      /* Two rings, so that focus shows on charcoal and on pink alike. */
      :focus-visible {
        outline: 3px solid #111111 !important;
        outline-offset: -3px;
        box-shadow: 0 0 0 3px #ffffff;
        z-index: 1 !important;
      }
      h1:focus-visible {
        outline: none !important;
        box-shadow: none;
      }
      /* The tabs that are not showing. */
      [inert]:not([data-testid='switch-picture']) {
        visibility: hidden;
        content-visibility: hidden;
      }
      /* The gesture library forgets its own touchAction, which would stop a touch from scrolling the Library. */
      [data-testid='swipe-row'] {
        touch-action: pan-y !important;
      }
      #announcements {
        position: absolute;
        top: 0;
        width: 1px;
        height: 1px;
        overflow: hidden;
        clip-path: inset(50%);
      }
    </style>
  </head>
  <body>
    <noscript>The planner needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="announcements" role="log" aria-live="polite"></div>
  </body>
</html>
