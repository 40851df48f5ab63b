-- Where drivers are.

CREATE DOMAIN latitude AS double precision
  CONSTRAINT latitude_must_be_within_90_degrees CHECK (VALUE BETWEEN -90 AND 90);
CREATE DOMAIN longitude AS double precision
  CONSTRAINT longitude_must_be_within_180_degrees CHECK (VALUE BETWEEN -180 AND 180);

-- The contract has the phone's copy, and a test holds the two equal.
CREATE FUNCTION haversine_m(lat1 float, lng1 float, lat2 float, lng2 float)
RETURNS float LANGUAGE sql IMMUTABLE PARALLEL SAFE
-- float8smaller rather than least, which would turn a missing position into 20,000 km.
RETURN 2 * 6371000 * asin(float8smaller(1, sqrt(
  sin(radians(lat2 - lat1) / 2) ^ 2
  + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lng2 - lng1) / 2) ^ 2
)));

-- Bands are just over 15 km tall, so whatever is in offer range lies in the same
-- band or the next. Longitude has no bands: they would break at the antimeridian.
CREATE FUNCTION latitude_band(lat float) RETURNS int LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN floor(lat / 0.135);

CREATE TABLE location_pings (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  driver_id uuid NOT NULL REFERENCES drivers,
  lat latitude NOT NULL,
  lng longitude NOT NULL,
  accuracy_m float NOT NULL,
  speed_mps float,
  recorded_at timestamptz NOT NULL
);
CREATE INDEX ON location_pings (driver_id);
CREATE INDEX ON location_pings (recorded_at);

-- Rewritten on every ping. The band seldom changes, so its index, unlike one on
-- the position, lets PostgreSQL update the row in place.
CREATE TABLE driver_positions (
  driver_id uuid PRIMARY KEY REFERENCES drivers,
  lat latitude NOT NULL,
  lng longitude NOT NULL,
  band int GENERATED ALWAYS AS (latitude_band(lat)) STORED,
  accuracy_m float NOT NULL,
  recorded_at timestamptz NOT NULL,
  heard_at timestamptz NOT NULL DEFAULT now()
) WITH (fillfactor = 50);
CREATE INDEX ON driver_positions (band);
-- Two minutes after they are taken, statistics on this would say that nobody is
-- live, and the planner would then pair every order with every driver.
ALTER TABLE driver_positions ALTER heard_at SET STATISTICS 0;

CREATE VIEW live_positions AS
SELECT * FROM driver_positions WHERE heard_at > now() - interval '2 minutes';
