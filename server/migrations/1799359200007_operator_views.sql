-- What the operator looks at. docs/operator.md walks through them.

CREATE VIEW drivers_awaiting_approval AS
SELECT
  drivers.id, full_name, email, phone, country, submitted_at,
  type AS vehicle, plate, make_model, capacity_kg
FROM drivers
JOIN accounts ON accounts.id = drivers.auth_user_id
JOIN vehicles ON vehicles.driver_id = drivers.id
WHERE status = 'pending'
ORDER BY submitted_at;

CREATE VIEW live_orders AS
SELECT
  reference, booking_id, live.status, status_at AS since, pickup.name AS pickup, drop_address,
  drivers.full_name AS driver, drivers.phone AS driver_phone, tracking_token
FROM (
  SELECT * FROM orders WHERE status IN ('open', 'offered')
  UNION ALL
  SELECT * FROM active_orders
) live
JOIN pickup_points pickup ON pickup.id = live.pickup_point_id
LEFT JOIN drivers ON drivers.id = live.driver_id
ORDER BY live.created_at, booking_id;

CREATE VIEW open_tickets AS
SELECT tickets.id, tickets.created_at, full_name, email, subject, body
FROM support_tickets tickets
JOIN drivers ON drivers.id = tickets.driver_id
JOIN accounts ON accounts.id = drivers.auth_user_id
WHERE reply IS NULL
ORDER BY tickets.created_at;

CREATE VIEW needs_attention AS
WITH problems (problem, since, reference, driver_id, detail) AS (
  SELECT 'nobody takes it', created_at, reference, driver_id,
    CASE WHEN offer_expires_at IS NULL THEN 'no driver has been eligible' ELSE 'offered, not accepted' END
  FROM orders
  WHERE status IN ('open', 'offered') AND created_at < now() - interval '5 minutes'

  UNION ALL
  SELECT
    CASE drivers.status WHEN 'suspended' THEN 'driver suspended' ELSE 'driver silent' END,
    coalesce(heard_at, status_at), reference, drivers.id, 'the order is ' || active_orders.status
  FROM active_orders
  JOIN drivers ON drivers.id = active_orders.driver_id
  LEFT JOIN driver_positions ON driver_positions.driver_id = drivers.id
  WHERE drivers.status = 'suspended' OR drivers.id NOT IN (SELECT driver_id FROM live_positions)

  UNION ALL
  SELECT 'late report', at, reference, driver_id,
    format('reported %s, but the order is %s', late_reports.status, orders.status)
  FROM late_reports
  JOIN orders ON orders.id = order_id
  WHERE NOT settled

  UNION ALL
  SELECT 'arrived far away', at, reference, driver_id,
    coalesce(round(distance_m) || ' m from the pickup', 'no position') || ': ' || reason
  FROM status_events arrival
  JOIN orders ON orders.id = order_id
  JOIN pickup_points pickup ON pickup.id = pickup_point_id
  CROSS JOIN haversine_m(arrival.lat, arrival.lng, pickup.lat, pickup.lng) distance_m
  WHERE to_status = 'at_pickup' AND at > now() - interval '2 days' AND (distance_m <= 200) IS NOT TRUE

  UNION ALL
  SELECT 'signed far away', status_at, reference, driver_id,
    coalesce(round(distance_m) || ' m from the drop', 'no position')
  FROM orders
  CROSS JOIN haversine_m(status_lat, status_lng, drop_lat, drop_lng) distance_m
  WHERE status = 'delivered' AND status_at > now() - interval '2 days' AND (distance_m <= 200) IS NOT TRUE

  UNION ALL
  SELECT 'mail not sent', mail_outbox.created_at, NULL, drivers.id, subject
  FROM mail_outbox
  JOIN drivers ON drivers.auth_user_id = account_id
  WHERE mail_outbox.created_at < now() - interval '15 minutes'
)
SELECT problem, since, reference, full_name AS driver, phone AS driver_phone, detail
FROM problems
LEFT JOIN drivers ON drivers.id = driver_id
ORDER BY since;

CREATE FUNCTION driver_with_email(typed text) RETURNS uuid LANGUAGE sql STABLE
RETURN (
  SELECT drivers.id FROM drivers JOIN accounts ON accounts.id = auth_user_id
  WHERE email = lower(btrim(typed))
);
