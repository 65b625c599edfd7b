-- These rules are SQL so that stored corrections and new ones are judged by the same code.

-- Chinese and Japanese have no spaces, so each of their characters stands alone.
CREATE FUNCTION words_of(sentence text) RETURNS text[] LANGUAGE sql IMMUTABLE AS $$
	SELECT ARRAY(
		SELECT found[1]
		FROM regexp_matches(
			lower(normalize(translate(sentence, '''’´`ʼ-', ''), NFKC)),
			'[\u3040-\u30fa\u30fc-\u30ff\u3400-\u9fff]|[0-9a-z\u00c0-\u0963\u0966-\u1fff\u200c\u200d]+',
			'g'
		) AS found
	)
$$;--> statement-breakpoint

-- Two Chinese or Japanese characters count as a word.
CREATE FUNCTION word_count(sentence text) RETURNS integer LANGUAGE sql IMMUTABLE AS $$
	SELECT cardinality(words_of(regexp_replace(sentence, '([\u3040-\u30ff\u3400-\u9fff]){2}', '\1', 'g')))
$$;--> statement-breakpoint

-- A mistake is the words that changed, with one neighbour: "la problema" is the same mistake in any
-- sentence, and "la mapa" is another. Where no word changed, it is the whole sentence.
CREATE FUNCTION mistake_key(original text, corrected text) RETURNS uuid LANGUAGE plpgsql IMMUTABLE AS $$
DECLARE
	wrong text[] := words_of(original);
	fixed text[] := words_of(corrected);
	first_word integer := 1;
	last_wrong integer := cardinality(wrong);
	last_fixed integer := cardinality(fixed);
BEGIN
	IF wrong <> fixed THEN
		WHILE wrong[first_word] = fixed[first_word] LOOP
			first_word := first_word + 1;
		END LOOP;
		WHILE least(last_wrong, last_fixed) >= first_word AND wrong[last_wrong] = fixed[last_fixed] LOOP
			last_wrong := last_wrong - 1;
			last_fixed := last_fixed - 1;
		END LOOP;

		IF last_wrong < cardinality(wrong) THEN
			last_wrong := last_wrong + 1;
			last_fixed := last_fixed + 1;
		ELSE
			first_word := first_word - 1;
		END IF;
	END IF;
	RETURN md5(wrong[first_word:last_wrong]::text || fixed[first_word:last_fixed]::text);
END
$$;--> statement-breakpoint

CREATE FUNCTION forget_mistake() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	-- This also waits for a repeat that is being filed, which the next statement then sees.
	UPDATE review_cards SET slips = slips - 1 WHERE id = OLD.card_id;
	DELETE FROM review_cards
	WHERE id = OLD.card_id AND NOT EXISTS (SELECT FROM mistakes WHERE card_id = OLD.card_id);
	RETURN NULL;
END
$$;--> statement-breakpoint
CREATE TRIGGER forget_mistake AFTER DELETE ON mistakes
	FOR EACH ROW EXECUTE FUNCTION forget_mistake();
