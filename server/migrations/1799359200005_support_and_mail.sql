-- Support tickets, and the mail that waits to be sent to drivers.

CREATE TABLE support_tickets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  driver_id uuid NOT NULL REFERENCES drivers,
  subject text NOT NULL,
  body text NOT NULL CONSTRAINT body_must_be_10_to_2000_characters CHECK (length(body) BETWEEN 10 AND 2000),
  created_at timestamptz NOT NULL DEFAULT now(),
  reply text CONSTRAINT reply_must_not_be_blank CHECK (btrim(reply) <> '')
);
CREATE INDEX ON support_tickets (driver_id);

-- A row commits with the change that it reports, and goes once it has been sent.
CREATE TABLE mail_outbox (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  account_id text NOT NULL REFERENCES accounts ON DELETE CASCADE,
  subject text NOT NULL,
  body text NOT NULL,
  attempts int NOT NULL DEFAULT 0,
  send_after timestamptz NOT NULL DEFAULT now(),
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE FUNCTION mail_driver(driver uuid, subject text, body text) RETURNS void LANGUAGE sql
BEGIN ATOMIC
  INSERT INTO mail_outbox (account_id, subject, body)
  SELECT auth_user_id, subject, body FROM drivers WHERE id = driver AND auth_user_id IS NOT NULL;
END;

CREATE FUNCTION mail_decision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.status = 'approved' THEN
    PERFORM mail_driver(NEW.id, 'You are approved to drive with Waybill',
      'Your details are approved. Open Waybill and go online whenever you want to take orders.');
  ELSIF NEW.status = 'rejected' THEN
    PERFORM mail_driver(NEW.id, 'Your Waybill application needs a change', format(
      E'Your application was rejected for this reason:\n\n%s\n\nOpen Waybill and choose "Edit and resubmit".',
      NEW.rejection_reason));
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER mail_decision AFTER UPDATE ON drivers
FOR EACH ROW WHEN (NEW.status <> OLD.status) EXECUTE FUNCTION mail_decision();

CREATE FUNCTION mail_reply() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM mail_driver(NEW.driver_id, 'Re: ' || NEW.subject,
    format(E'%s\n\nYou wrote to Waybill support:\n\n%s', NEW.reply, NEW.body));
  RETURN NULL;
END $$;

CREATE TRIGGER mail_reply AFTER UPDATE ON support_tickets
FOR EACH ROW WHEN (NEW.reply IS NOT NULL AND NEW.reply IS DISTINCT FROM OLD.reply)
EXECUTE FUNCTION mail_reply();
