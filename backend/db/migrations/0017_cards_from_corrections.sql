CREATE TEMPORARY TABLE old_lines AS
SELECT line.id, line.text, line.checked, line.how_to_say, line.created_at, line.turn,
	session.user_id, session.lang,
	-- PostgreSQL may not know a zone that a device reported.
	CASE WHEN timezone IN (SELECT name FROM pg_timezone_names) THEN timezone ELSE 'UTC' END AS zone
FROM ai_messages AS line
JOIN ai_sessions AS session ON session.id = line.session_id
JOIN profiles ON profiles.id = session.user_id
WHERE line.role = 'user';--> statement-breakpoint

WITH made AS (
	SELECT corrections.id AS correction_id, position, mistake_key(original, corrected),
		user_id, lang, created_at, turn,
		((created_at AT TIME ZONE zone)::date + 1)::timestamp AT TIME ZONE zone AS next_midnight
	FROM corrections
	JOIN old_lines ON old_lines.id = corrections.message_id
), cards AS (
	INSERT INTO review_cards (user_id, lang, mistake_key, due_at, slips, created_at)
	SELECT user_id, lang, mistake_key, min(next_midnight), count(*), min(created_at)
	FROM made
	GROUP BY user_id, lang, mistake_key
	RETURNING id, user_id, lang, mistake_key
)
INSERT INTO mistakes (card_id, correction_id)
SELECT cards.id, correction_id
FROM made
JOIN cards USING (user_id, lang, mistake_key)
ORDER BY created_at, turn, position;--> statement-breakpoint

INSERT INTO checked_lines (message_id, user_id, week, words)
SELECT id, user_id, date_trunc('week', created_at AT TIME ZONE zone), word_count(text)
FROM old_lines
WHERE checked AND how_to_say IS NULL;--> statement-breakpoint

DROP TABLE old_lines;
