<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #2a2d34;
        color-scheme: dark;
      }
      * {
        scrollbar-width: none;
      }
      [tabindex='-1'] {
        outline: none;
      }
      /* Unlike a phone, a browser scrolls a clipped view to reveal the focus in a sheet that is entering. */
      [role='dialog'] [style*='overflow: hidden'] {
        overflow: clip !important;
      }
      /* On a phone, text in a row shrinks only with flexShrink, and then also below its longest word. */
      :where([dir='auto']) {
        flex-shrink: 0;
        min-width: 0;
        max-width: 100%;
      }
      /* react-native-web applies thumbColor only to a switch that is off. */
      div:has(+ input[role='switch']) {
        background-color: #f5f7f9 !important;
      }
      #root {
        display: flex;
        height: 100%;
        background: #0a0c0f;
      }
      /* A desktop window shows a phone-sized frame. The transform confines fixed-position modals to it. */
      @media (min-width: 500px) and (min-height: 500px) {
        html {
          display: grid;
          place-items: center;
        }
        body {
          width: 390px;
          height: min(844px, 100vh);
          border-radius: 36px;
          transform: translateZ(0);
          clip-path: inset(0 round 36px);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
