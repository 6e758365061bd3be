<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #0c2230;
      }
      #root {
        display: flex;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
      }
      /* As on a phone: multi-line fields grow with their text, and scroll bars take no space. */
      textarea {
        field-sizing: content;
      }
      * {
        scrollbar-width: none;
      }
      input:not([role='switch']),
      textarea,
      [tabindex='-1']:focus {
        outline: none;
      }
      /* react-native-web's switch, given the proportions of the phone's own. */
      div:has(> input[role='switch']) {
        width: 50px !important;
        height: 30px !important;
      }
      div:has(> input[role='switch']) > :nth-child(1) {
        height: 100% !important;
        border-radius: 15px !important;
      }
      div:has(> input[role='switch']) > :nth-child(2) {
        width: 26px !important;
        height: 26px !important;
        margin: 2px !important;
        background: #fff !important;
      }
      div:has(> input[role='switch']:checked) > :nth-child(2) {
        margin-left: -28px !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
