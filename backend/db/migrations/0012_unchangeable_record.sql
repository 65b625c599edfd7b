CREATE FUNCTION refuse_record_edit() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	-- A moderator's note may name the learner, so it goes when the account does.
	IF TG_OP = 'UPDATE'
		AND to_jsonb(NEW) = to_jsonb(OLD) || '{"note": null}'
		AND EXISTS (SELECT FROM profiles WHERE id = OLD.subject_id AND status = 'deleted')
	THEN
		RETURN NEW;
	END IF;
	RAISE EXCEPTION 'the moderation record cannot be edited' USING ERRCODE = 'insufficient_privilege';
END
$$;--> statement-breakpoint
CREATE TRIGGER refuse_update BEFORE UPDATE ON moderation_record
	FOR EACH ROW EXECUTE FUNCTION refuse_record_edit();--> statement-breakpoint
CREATE TRIGGER refuse_removal BEFORE DELETE OR TRUNCATE ON moderation_record
	FOR EACH STATEMENT EXECUTE FUNCTION refuse_record_edit();
