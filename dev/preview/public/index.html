<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Waybill preview</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        color-scheme: light dark;
        font:
          14px/1.4 system-ui,
          sans-serif;
      }
      body {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        align-items: flex-start;
        gap: 24px;
        margin: 16px;
        background: light-dark(#d9dee3, #20262c);
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 48px);
        border: 8px solid #111;
        border-radius: 40px;
      }
      #panel {
        display: grid;
        gap: 8px;
        width: 400px;
      }
      section {
        display: grid;
        gap: 6px;
        padding: 12px;
        border-radius: 12px;
        background: Canvas;
        overflow-wrap: anywhere;
      }
      h2,
      p {
        margin: 0;
        font-size: inherit;
      }
      .row {
        display: flex;
        flex-wrap: wrap;
        align-items: center;
        gap: 6px;
      }
      .row > :first-child {
        flex: 1;
      }
      [role='alert'] {
        color: #e0244d;
      }
    </style>
  </head>
  <body>
    <iframe title="Phone" src="/phone.html"></iframe>
    <div id="panel"></div>
    <script src="/dev/preview/panel/main.bundle?platform=web&dev=true"></script>
  </body>
</html>
