-- What every server process hears, whoever made the change.
-- server/src/database/listener.ts has the same payloads as types.

CREATE FUNCTION notify_order_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('order_changed', json_build_object(
    'id', NEW.id,
    'pickupPointId', NEW.pickup_point_id,
    'from', OLD.status,
    'to', NEW.status,
    'offeredBefore', OLD.offer_expires_at IS NOT NULL,
    'accountId', (SELECT auth_user_id FROM drivers WHERE id = NEW.driver_id)
  )::text);
  RETURN NULL;
END $$;

CREATE TRIGGER notify AFTER INSERT OR UPDATE ON orders
FOR EACH ROW EXECUTE FUNCTION notify_order_changed();

CREATE FUNCTION notify_driver_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('driver_changed', json_build_object(
    'accountId', NEW.auth_user_id,
    'newStatus', nullif(NEW.status, OLD.status),
    'reason', coalesce(NEW.rejection_reason, '')
  )::text);
  RETURN NULL;
END $$;

CREATE TRIGGER notify AFTER UPDATE ON drivers
FOR EACH ROW WHEN (
  NEW.status <> OLD.status OR NEW.max_active_jobs <> OLD.max_active_jobs OR (OLD.online AND NOT NEW.online)
) EXECUTE FUNCTION notify_driver_changed();

CREATE FUNCTION notify_session_ended() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('session_ended', json_build_object('accountId', OLD.account_id)::text);
  RETURN NULL;
END $$;

CREATE TRIGGER notify AFTER DELETE OR UPDATE OF token_hash ON sessions
FOR EACH ROW EXECUTE FUNCTION notify_session_ended();
