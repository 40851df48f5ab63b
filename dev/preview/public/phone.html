<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Waybill</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Roboto-Regular;
        src: url(/fonts/Roboto-Regular.ttf);
      }
      @font-face {
        font-family: Roboto-Medium;
        src: url(/fonts/Roboto-Medium.ttf);
      }
      @font-face {
        font-family: Roboto-Bold;
        src: url(/fonts/Roboto-Bold.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        user-select: none;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      #root > p {
        margin: auto;
        font-family: sans-serif;
        color: gray;
      }
    </style>
  </head>
  <body>
    <div id="root"><p>Bundling. The first time takes a minute.</p></div>
    <script src="/dev/preview/phone.bundle?platform=web&dev=true"></script>
  </body>
</html>
