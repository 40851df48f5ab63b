-- Orders and their record.

CREATE TYPE order_status AS ENUM (
  'open', 'offered', 'accepted', 'at_pickup', 'picked_up', 'delivered', 'failed', 'cancelled'
);
CREATE TYPE parcel_size AS ENUM ('s', 'm', 'l', 'xl');

CREATE TABLE pickup_points (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  address text NOT NULL,
  lat latitude NOT NULL,
  lng longitude NOT NULL,
  band int GENERATED ALWAYS AS (latitude_band(lat)) STORED
);
CREATE INDEX ON pickup_points (band);

-- Like 7K4-Q2M, without the characters that get mistaken for each other.
CREATE FUNCTION new_order_reference() RETURNS text LANGUAGE plpgsql AS $$
DECLARE
  alphabet CONSTANT text := '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
  candidate text;
BEGIN
  LOOP
    SELECT string_agg(substr(alphabet, 1 + floor(random() * length(alphabet))::int, 1), '')
    INTO candidate FROM generate_series(1, 6);
    candidate := left(candidate, 3) || '-' || right(candidate, 3);
    EXIT WHEN NOT EXISTS (SELECT FROM orders WHERE reference = candidate);
  END LOOP;
  RETURN candidate;
END $$;

CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  pickup_point_id uuid NOT NULL REFERENCES pickup_points,
  drop_address text NOT NULL,
  drop_lat latitude NOT NULL,
  drop_lng longitude NOT NULL,
  receiver_name text NOT NULL,
  receiver_phone text NOT NULL,
  weight_kg float NOT NULL
    CONSTRAINT weight_must_be_above_0_and_at_most_30000_kg CHECK (weight_kg > 0 AND weight_kg <= 30000),
  size parcel_size NOT NULL,
  required_vehicle vehicle_type NOT NULL,
  payout_amount numeric(10, 2) NOT NULL
    CONSTRAINT payout_must_be_0_or_more CHECK (payout_amount >= 0 AND payout_amount <> 'NaN'),
  currency char(3) NOT NULL CONSTRAINT currency_must_be_three_letters CHECK (currency ~ '^[A-Z]{3}$'),
  notes text,
  status order_status NOT NULL DEFAULT 'open',
  driver_id uuid REFERENCES drivers,
  -- Kept after the round, since the rest before the next one is counted from it.
  offer_expires_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now(),
  drop_area text,
  booking_id text,
  reference text NOT NULL UNIQUE DEFAULT new_order_reference(),
  tracking_token text NOT NULL UNIQUE DEFAULT replace(gen_random_uuid()::text, '-', ''),
  accepted_at timestamptz,
  -- When, why and where the order reached its present status.
  status_at timestamptz NOT NULL DEFAULT now(),
  status_reason text,
  status_note text,
  status_lat latitude,
  status_lng longitude
);
CREATE UNIQUE INDEX booking_must_not_be_booked_twice ON orders (lower(booking_id));
CREATE INDEX orders_waiting ON orders (pickup_point_id) WHERE status IN ('open', 'offered');
CREATE INDEX orders_active ON orders (driver_id) WHERE status IN ('accepted', 'at_pickup', 'picked_up');
CREATE INDEX orders_finished ON orders (driver_id, status_at, id) WHERE status IN ('delivered', 'failed');
CREATE INDEX orders_delivered ON orders (status_at) WHERE status = 'delivered';

CREATE VIEW active_orders AS
SELECT * FROM orders WHERE status IN ('accepted', 'at_pickup', 'picked_up');

CREATE TABLE status_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL REFERENCES orders,
  from_status order_status NOT NULL,
  to_status order_status NOT NULL,
  reason text,
  at timestamptz NOT NULL DEFAULT now(),
  note text,
  lat latitude,
  lng longitude
);
CREATE INDEX ON status_events (order_id);
CREATE INDEX status_events_arrivals ON status_events (at) WHERE to_status = 'at_pickup';

CREATE TABLE signatures (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL UNIQUE REFERENCES orders,
  receiver_name text NOT NULL,
  image_path text NOT NULL UNIQUE REFERENCES images,
  signed_at timestamptz NOT NULL DEFAULT now(),
  lat latitude,
  lng longitude
);

-- What a driver reported, usually without network, about a job that had already ended.
CREATE TABLE late_reports (
  order_id uuid NOT NULL REFERENCES orders,
  status order_status NOT NULL,
  at timestamptz NOT NULL,
  reason text,
  note text,
  lat latitude,
  lng longitude,
  receiver_name text,
  image_path text UNIQUE REFERENCES images,
  received_at timestamptz NOT NULL DEFAULT now(),
  settled boolean NOT NULL DEFAULT false,
  PRIMARY KEY (order_id, status)
);

CREATE TYPE offer_action AS ENUM ('accept', 'decline');

CREATE TABLE offer_responses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL REFERENCES orders,
  driver_id uuid NOT NULL REFERENCES drivers,
  action offer_action NOT NULL,
  at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (order_id, driver_id, action)
);

-- Who may take which order, whatever the order's status. Rounds, the list of
-- offers, pushes and accepting all read this one rule.
CREATE VIEW order_candidates AS
SELECT
  orders.*,
  drivers.id AS candidate_id,
  drivers.auth_user_id AS candidate_account_id,
  haversine_m(here.lat, here.lng, pickup.lat, pickup.lng) AS distance_m
FROM orders
JOIN pickup_points pickup ON pickup.id = orders.pickup_point_id
JOIN live_positions here
  -- Said both ways round, so that the index on either side can serve.
  ON here.band BETWEEN pickup.band - 1 AND pickup.band + 1
  AND pickup.band BETWEEN here.band - 1 AND here.band + 1
  AND haversine_m(here.lat, here.lng, pickup.lat, pickup.lng) <= 15000
JOIN drivers ON drivers.id = here.driver_id AND drivers.online
JOIN vehicles ON vehicles.driver_id = drivers.id
WHERE vehicles.type >= orders.required_vehicle
  AND vehicles.capacity_kg >= orders.weight_kg
  AND NOT EXISTS (
    SELECT FROM offer_responses
    WHERE order_id = orders.id AND driver_id = drivers.id AND action = 'decline'
  );

-- A function, so that the search stops at the first driver found. As a join,
-- PostgreSQL may pair every waiting order with every driver first.
CREATE FUNCTION has_candidate(order_id uuid) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN EXISTS (SELECT FROM order_candidates WHERE id = order_id);
END $$;
