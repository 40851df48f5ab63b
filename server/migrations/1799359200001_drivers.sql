-- Accounts, drivers and their vehicles.

CREATE TYPE driver_status AS ENUM ('pending', 'approved', 'rejected', 'suspended');

-- In rank order, so that >= reads "may take".
CREATE TYPE vehicle_type AS ENUM ('bike', 'motorcycle', 'car', 'cargo_van', 'truck');

-- Every guard refuses through this: the words are for the operator, and the
-- rule's name lets the server choose its reply.
CREATE FUNCTION refuse(rule text, why text) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  RAISE check_violation USING CONSTRAINT = rule, MESSAGE = why;
END $$;

CREATE FUNCTION is_e164(phone text) RETURNS boolean LANGUAGE sql IMMUTABLE
RETURN phone ~ '^\+[1-9][0-9]{1,14}$';

CREATE TABLE accounts (
  id text PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash bytea,
  expires_at timestamptz,
  attempts int NOT NULL DEFAULT 0,
  requests int NOT NULL DEFAULT 1,
  requests_reset_at timestamptz NOT NULL DEFAULT now() + interval '1 hour'
);

-- One session an account: signing in on another phone replaces it.
CREATE TABLE sessions (
  account_id text PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  last_used_at timestamptz NOT NULL DEFAULT now()
);

-- A deleted driver's row stays, emptied, as the anonymous id on their orders.
CREATE TABLE drivers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_user_id text UNIQUE REFERENCES accounts ON DELETE SET NULL,
  full_name text,
  phone text CONSTRAINT phone_must_be_e164 CHECK (is_e164(phone)),
  country char(2) CONSTRAINT country_must_be_two_capitals CHECK (country ~ '^[A-Z]{2}$'),
  status driver_status NOT NULL DEFAULT 'pending',
  rejection_reason text
    CONSTRAINT rejection_reason_must_fit_1000_characters CHECK (length(rejection_reason) <= 1000),
  online boolean NOT NULL DEFAULT false,
  max_active_jobs int NOT NULL DEFAULT 5
    CONSTRAINT max_active_jobs_must_not_be_negative CHECK (max_active_jobs >= 0),
  created_at timestamptz NOT NULL DEFAULT now(),
  submitted_at timestamptz NOT NULL DEFAULT now(),
  deleted_at timestamptz,
  CONSTRAINT driver_must_have_name_phone_and_country
    CHECK (deleted_at IS NOT NULL OR num_nulls(full_name, phone, country) = 0)
);
CREATE INDEX drivers_pending ON drivers (submitted_at) WHERE status = 'pending';

-- Images live here so that they commit with their row and every server sees them.
CREATE TABLE images (
  path text PRIMARY KEY,
  bytes bytea NOT NULL
);

CREATE TABLE vehicles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  driver_id uuid NOT NULL UNIQUE REFERENCES drivers,
  type vehicle_type NOT NULL,
  plate text,
  make_model text NOT NULL,
  capacity_kg int NOT NULL
    CONSTRAINT capacity_must_be_1_to_30000_kg CHECK (capacity_kg BETWEEN 1 AND 30000),
  licence_photo_path text REFERENCES images,
  CONSTRAINT only_a_bike_may_have_no_plate CHECK (type = 'bike' OR plate IS NOT NULL)
);

CREATE FUNCTION guard_driver() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.deleted_at IS NOT NULL
    AND (NEW.status <> OLD.status OR num_nonnulls(NEW.full_name, NEW.phone, NEW.country) > 0) THEN
    PERFORM refuse('driver_deleted', 'This driver has deleted their account.');
  END IF;

  IF NEW.status IS DISTINCT FROM OLD.status THEN
    IF NEW.status = 'approved' AND NOT EXISTS (SELECT FROM vehicles WHERE driver_id = NEW.id) THEN
      PERFORM refuse('vehicle_required', 'A driver without a vehicle cannot be approved.');
    END IF;
    IF NEW.status IN ('pending', 'rejected') AND EXISTS (SELECT FROM active_orders WHERE driver_id = NEW.id) THEN
      PERFORM refuse('has_active_jobs', 'This driver holds jobs. Suspend them instead, which lets them finish.');
    END IF;
    IF NEW.status = 'pending' THEN
      NEW.submitted_at := now();
    END IF;
    IF NEW.status <> 'rejected' THEN
      NEW.rejection_reason := NULL;
    END IF;
    IF NEW.status <> 'approved' THEN
      NEW.online := false;
    END IF;
  END IF;

  IF NEW.status = 'rejected' AND coalesce(btrim(NEW.rejection_reason), '') = '' THEN
    PERFORM refuse('reason_required', 'Set rejection_reason too: the driver is told what to fix.');
  END IF;
  IF NEW.online AND NEW.status <> 'approved' THEN
    PERFORM refuse('not_approved', 'Only an approved driver can go online.');
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER guard BEFORE INSERT OR UPDATE ON drivers
FOR EACH ROW EXECUTE FUNCTION guard_driver();
