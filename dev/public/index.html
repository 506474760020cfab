<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Wayblock preview</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: 'Pretendard-Regular';
        src: url('/fonts/Pretendard-Regular.otf');
      }
      @font-face {
        font-family: 'Pretendard-Medium';
        src: url('/fonts/Pretendard-Medium.otf');
      }
      @font-face {
        font-family: 'Pretendard-SemiBold';
        src: url('/fonts/Pretendard-SemiBold.otf');
      }
      @font-face {
        font-family: 'Pretendard-Bold';
        src: url('/fonts/Pretendard-Bold.otf');
      }
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: clip;
      }
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        background: #c9ccd6;
      }
      #phone {
        display: flex;
        width: 100%;
        height: 100%;
        overflow: clip;
      }
      #phone * {
        scrollbar-width: none;
      }
      #phone input,
      #phone textarea {
        outline: none;
      }
      #controls {
        display: none;
        width: 240px;
        margin-left: 32px;
        font: 14px 'Pretendard-Medium';
      }
      @media (min-width: 720px) {
        #phone {
          width: 390px;
          max-height: 844px;
          border-radius: 44px;
        }
        #controls {
          display: block;
        }
      }
      /* react-native-safe-area-context reads the insets from the padding of this element. */
      body > div[style*='safe-area-inset'] {
        padding: 20px 0 0 !important;
      }
      @media (min-height: 700px) {
        body > div[style*='safe-area-inset'] {
          padding: 47px 0 34px !important;
        }
      }
      /* native-stack sets display: none on inactive screens; FlashList then measures 0 px rows and re-renders in a loop. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* react-native-web ignores thumbColor on an active Switch and draws a narrow track. */
      div:has(> input[role='switch']) {
        scale: 1.15;
      }
      div:has(> input[role='switch']) > :nth-child(1) {
        width: auto;
        height: 24px;
        inset: 0 -2px;
        border-radius: 12px !important;
      }
      div:has(> input[role='switch']) > :nth-child(2) {
        background: white !important;
      }
    </style>
    <script defer src="/main.js"></script>
  </head>
  <body>
    <div id="phone"></div>
    <aside id="controls"></aside>
  </body>
</html>
