<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Your delivery · Waybill</title>
    <link rel="icon" href="assets/mark.svg" />
    <link rel="stylesheet" href="assets/page.css" />
    <script type="module" src="assets/page.js"></script>
  </head>
  <body>
    <header>
      <img src="assets/mark.svg" alt="" width="36" height="36" />Waybill
    </header>
    <main>
      <p id="reconnecting" role="status" hidden>
        Connection lost. Reconnecting…
      </p>
      <section>
        <div aria-live="polite">
          <h1 id="headline">Finding your delivery…</h1>
          <p id="explanation"></p>
        </div>
        <noscript><p>Turn on JavaScript to follow your delivery.</p></noscript>
        <div id="driver" hidden>
          <dl id="approach">
            <div>
              <dt id="distance-label"></dt>
              <dd id="distance"></dd>
            </div>
            <div>
              <dt>Expected in</dt>
              <dd id="eta"></dd>
            </div>
          </dl>
          <p id="freshness"></p>
          <a id="map-link" target="_blank" rel="noreferrer"
            >See the driver in Google Maps</a
          >
        </div>
      </section>
      <section id="progress" aria-label="Delivery steps" hidden>
        <ol>
          <li>Booked</li>
          <li>Driver heading to pickup</li>
          <li>Driver at pickup</li>
          <li>On the way to you</li>
          <li>Delivered</li>
        </ol>
      </section>
    </main>
  </body>
</html>
