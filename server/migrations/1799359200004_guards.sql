-- The operator works in plain SQL, so the rules for orders and vehicles live here.

-- The contract has the phone's copy, and a test holds the two equal.
CREATE FUNCTION order_can_move(from_status order_status, to_status order_status)
RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN CASE from_status
  WHEN 'open' THEN to_status IN ('offered', 'failed', 'cancelled')
  WHEN 'offered' THEN to_status IN ('open', 'accepted', 'failed', 'cancelled')
  WHEN 'accepted' THEN to_status IN ('at_pickup', 'failed', 'cancelled')
  WHEN 'at_pickup' THEN to_status IN ('picked_up', 'failed', 'cancelled')
  WHEN 'picked_up' THEN to_status IN ('delivered', 'failed')
  ELSE false
END;

-- Holds the driver until commit. NO KEY, so that their pings are not held up.
-- The count is a second statement because only that sees the jobs which another
-- transaction gave the driver while this one waited for the lock.
CREATE FUNCTION lock_driver_and_count_room(driver uuid) RETURNS int LANGUAGE plpgsql AS $$
DECLARE
  cap int;
BEGIN
  SELECT max_active_jobs INTO cap FROM drivers WHERE id = driver FOR NO KEY UPDATE;
  RETURN greatest(0, cap - (SELECT count(*) FROM active_orders WHERE driver_id = driver));
END $$;

CREATE FUNCTION guard_order_details() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.currency := upper(NEW.currency);
  NEW.receiver_phone := regexp_replace(NEW.receiver_phone, '\(0\)|[\s()./-]', '', 'g');
  IF NOT is_e164(NEW.receiver_phone) THEN
    PERFORM refuse('receiver_phone', 'Write receiver_phone with its country code, like +49 30 1234567.');
  END IF;

  IF TG_OP = 'INSERT' AND NEW.status <> 'open' THEN
    PERFORM refuse('order_starts_open', 'A new order must be open. The server offers it to drivers.');
  END IF;
  IF NEW.driver_id IS DISTINCT FROM OLD.driver_id
    AND (OLD.status, NEW.status) IS DISTINCT FROM ('offered', 'accepted') THEN
    PERFORM refuse('driver_is_fixed', 'An order gets its driver once, by being accepted. Cancel it and book it again.');
  END IF;
  IF OLD.driver_id IS NOT NULL AND NEW.pickup_point_id <> OLD.pickup_point_id THEN
    PERFORM refuse('pickup_is_fixed', 'An accepted order keeps its pickup point. Cancel it and book it again.');
  END IF;

  IF NEW.status = 'failed' THEN
    IF coalesce(NEW.status_reason, '') NOT IN ('receiver_absent', 'wrong_address', 'damaged', 'other') THEN
      PERFORM refuse('reason_required', 'Set status_reason to receiver_absent, wrong_address, damaged or other.');
    END IF;
    IF NEW.status_reason = 'other' AND NEW.status_note IS NULL THEN
      PERFORM refuse('reason_required', 'The reason "other" needs a few words in status_note.');
    END IF;
  END IF;
  RETURN NEW;
END $$;

CREATE FUNCTION check_acceptance(accepted orders) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  IF NOT EXISTS (
    SELECT FROM order_candidates WHERE id = accepted.id AND candidate_id = accepted.driver_id
  ) THEN
    PERFORM refuse('not_eligible', 'An order goes to an online driver within 15 km whose vehicle fits and who has not declined it.');
  END IF;
  IF lock_driver_and_count_room(accepted.driver_id) = 0 THEN
    PERFORM refuse('job_limit', 'This driver already holds max_active_jobs jobs.');
  END IF;
END $$;

CREATE FUNCTION check_arrival(arrived orders) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  IF arrived.status_reason IS NULL AND NOT EXISTS (
    SELECT FROM pickup_points
    WHERE id = arrived.pickup_point_id
      AND haversine_m(lat, lng, arrived.status_lat, arrived.status_lng) <= 200
  ) THEN
    PERFORM refuse('reason_required', 'Arriving over 200 m from the pickup, or with no position, needs a reason.');
  END IF;
END $$;

CREATE FUNCTION guard_order_move() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NOT order_can_move(OLD.status, NEW.status) THEN
    PERFORM refuse('illegal_move', format(
      'Order %s is %s, so it cannot become %s. %s', OLD.reference, OLD.status, NEW.status,
      (SELECT coalesce('It can become: ' || string_agg(status::text, ', ') || '.', 'It has ended.')
       FROM unnest(enum_range(NULL::order_status)) status WHERE order_can_move(OLD.status, status))
    ));
  END IF;

  -- A plain UPDATE gives no time or place, and must not inherit the last move's.
  IF NEW.status_at = OLD.status_at THEN
    NEW.status_at := now();
    NEW.status_lat := NULL;
    NEW.status_lng := NULL;
    NEW.status_reason := nullif(NEW.status_reason, OLD.status_reason);
    NEW.status_note := nullif(NEW.status_note, OLD.status_note);
  END IF;
  NEW.status_at := next_step_time(OLD.status_at, NEW.status_at);

  CASE NEW.status
    WHEN 'offered' THEN
      NEW.offer_expires_at := now() + interval '45 seconds';
    WHEN 'accepted' THEN
      PERFORM check_acceptance(NEW);
      NEW.accepted_at := NEW.status_at;
    WHEN 'at_pickup' THEN
      PERFORM check_arrival(NEW);
    WHEN 'delivered' THEN
      IF NOT EXISTS (SELECT FROM signatures WHERE order_id = NEW.id) THEN
        PERFORM refuse('signature_required', 'An order is delivered only against a signature.');
      END IF;
    ELSE NULL;
  END CASE;

  INSERT INTO status_events (order_id, from_status, to_status, at, reason, note, lat, lng)
  VALUES (NEW.id, OLD.status, NEW.status, NEW.status_at, NEW.status_reason, NEW.status_note, NEW.status_lat, NEW.status_lng);
  RETURN NEW;
END $$;

-- Holds a step between the one before it and now, whatever a phone's clock says.
-- Strictly after the one before, so that events sort by time alone.
CREATE FUNCTION next_step_time(previous timestamptz, reported timestamptz)
RETURNS timestamptz LANGUAGE sql STABLE
RETURN greatest(previous + interval '1 microsecond', least(reported, now()));

-- Triggers fire in the order of their names.
CREATE TRIGGER guard_1_move BEFORE UPDATE ON orders
FOR EACH ROW WHEN (NEW.status <> OLD.status) EXECUTE FUNCTION guard_order_move();
CREATE TRIGGER guard_2_details BEFORE INSERT OR UPDATE ON orders
FOR EACH ROW EXECUTE FUNCTION guard_order_details();

CREATE FUNCTION guard_vehicle() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  driver drivers;
BEGIN
  SELECT * INTO driver FROM drivers WHERE id = NEW.driver_id FOR NO KEY UPDATE;
  IF driver.deleted_at IS NOT NULL THEN
    PERFORM refuse('driver_deleted', 'This driver has deleted their account.');
  END IF;
  IF driver.status = 'suspended' THEN
    PERFORM refuse('suspended', 'A suspended driver cannot change their vehicle.');
  END IF;
  IF EXISTS (SELECT FROM active_orders WHERE driver_id = driver.id) THEN
    PERFORM refuse('has_active_jobs', 'A driver who holds jobs cannot change their vehicle.');
  END IF;
  IF NEW.type <> 'bike' AND NEW.licence_photo_path IS NULL THEN
    PERFORM refuse('licence_required', 'Every vehicle but a bike needs a licence photo.');
  END IF;

  IF NEW.type IS DISTINCT FROM OLD.type THEN
    UPDATE drivers SET status = 'pending', submitted_at = now() WHERE id = driver.id;
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER guard AFTER INSERT OR UPDATE ON vehicles
FOR EACH ROW EXECUTE FUNCTION guard_vehicle();

-- A phone with no network measures its arrival from where the point was. Moving
-- it would get that arrival refused, and strand the signature queued behind it.
CREATE FUNCTION guard_pickup_move() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM active_orders WHERE pickup_point_id = NEW.id AND status = 'accepted') THEN
    PERFORM refuse('driver_on_the_way', 'A driver is on the way to this pickup point. Move it once they have arrived, or cancel their orders first.');
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER guard BEFORE UPDATE ON pickup_points
FOR EACH ROW WHEN ((NEW.lat, NEW.lng) <> (OLD.lat, OLD.lng)) EXECUTE FUNCTION guard_pickup_move();
