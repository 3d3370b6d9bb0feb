-- Ranges are half-open, so back-to-back exams fit. Only a cancelled exam frees its room.
ALTER TABLE exams ADD CONSTRAINT exams_room_overlap
  EXCLUDE USING gist (room_id WITH =, tstzrange(start_at, end_at) WITH &&)
  WHERE (status <> 'cancelled');
--> statement-breakpoint

-- Deferrable, so that one UPDATE statement can swap two seats.
ALTER TABLE candidates ADD CONSTRAINT candidates_seat_unique
  UNIQUE (exam_id, seat_number) DEFERRABLE;
--> statement-breakpoint

CREATE FUNCTION check_status_transition() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NOT (OLD.status || ' -> ' || NEW.status) = ANY (TG_ARGV) THEN
    RAISE check_violation USING MESSAGE = format(
      '%s.status cannot change from %s to %s (id %s)', TG_TABLE_NAME, OLD.status, NEW.status, OLD.id);
  END IF;
  IF TG_TABLE_NAME = 'exams' THEN
    IF NEW.status = 'approved' AND OLD.start_at <= now() THEN
      RAISE check_violation USING MESSAGE = format(
        'exam %s cannot be approved: start_at %s has passed', OLD.id, OLD.start_at);
    END IF;
  END IF;
  RETURN NEW;
END
$$;
--> statement-breakpoint

CREATE TRIGGER exams_status_transition BEFORE UPDATE OF status ON exams
  FOR EACH ROW WHEN (OLD.status <> NEW.status)
  EXECUTE FUNCTION check_status_transition(
    'pending_approval -> approved',
    'pending_approval -> rejected',
    'pending_approval -> cancelled',
    'rejected -> cancelled',
    'approved -> cancelled',
    'approved -> started',
    'started -> closed_out',
    'closed_out -> completed');
--> statement-breakpoint

CREATE TRIGGER voucher_orders_status_transition BEFORE UPDATE OF status ON voucher_orders
  FOR EACH ROW WHEN (OLD.status <> NEW.status)
  EXECUTE FUNCTION check_status_transition('submitted -> fulfilled', 'submitted -> rejected');
--> statement-breakpoint

CREATE FUNCTION set_voucher_center() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT center_id INTO NEW.center_id FROM voucher_orders WHERE id = NEW.order_id;
  IF NOT FOUND THEN
    RAISE foreign_key_violation USING MESSAGE = format(
      'vouchers.order_id %s is not in voucher_orders', NEW.order_id);
  END IF;
  RETURN NEW;
END
$$;
--> statement-breakpoint

CREATE TRIGGER vouchers_center BEFORE INSERT OR UPDATE OF order_id, center_id ON vouchers
  FOR EACH ROW EXECUTE FUNCTION set_voucher_center();
