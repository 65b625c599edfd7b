import type { Decks } from './types';

export const de: Decks = {
  A: [
    'Was isst du zum Frühstück?',
    'Wer gehört zu deiner Familie?',
    [
      'Im Café',
      'Du bestellst ein Getränk und ein Stück Kuchen.',
      'Du arbeitest hier. Nimm die Bestellung auf.',
    ],
    'Was machst du am Wochenende?',
    'Wie ist das Wetter heute?',
    ['Auf der Straße', 'Du suchst den Bahnhof.', 'Du wohnst hier. Erkläre den Weg.'],
    'Welche Musik magst du?',
    'Was gefällt dir an deiner Stadt?',
    ['Auf dem Markt', 'Du möchtest Obst kaufen. Frag nach dem Preis.', 'Du verkaufst Obst.'],
    'Was ist dein Lieblingstier? Warum?',
    'Wohin möchtest du reisen?',
    [
      'Pläne für Samstag',
      'Lade deinen Freund ins Kino ein.',
      'Du hast am Samstag keine Zeit. Schlag einen anderen Tag vor.',
    ],
  ],
  B: [
    'Was war bisher deine schönste Reise?',
    'Warum hast du angefangen, eine Sprache zu lernen, und was motiviert dich?',
    [
      'Im Hotel',
      'Dein Zimmer ist zu laut. Bitte um ein anderes.',
      'Du arbeitest am Empfang, und das Hotel ist ausgebucht.',
    ],
    'Welches Fest würdest du einem Gast zeigen, und warum?',
    'Lebt man besser in der Stadt oder auf dem Land?',
    [
      'Ein Vorstellungsgespräch',
      'Du willst die Stelle. Sprich über deine Stärken.',
      'Du leitest das Team. Frag nach der Berufserfahrung.',
    ],
    'Was wolltest du als Kind werden?',
    'Welcher Film oder welches Buch hat dein Denken verändert?',
    [
      'In der Wohngemeinschaft',
      'Du möchtest am Freitag eine Party feiern.',
      'Du hast am Samstagmorgen eine Prüfung.',
    ],
    'Was würdest du mit einem freien Jahr machen?',
    'Welche Gewohnheit würdest du gern ändern, und wie?',
    [
      'Im Geschäft',
      'Dein neues Handy ist kaputt, und du hast den Kassenbon verloren.',
      'Du arbeitest hier und gibst ohne Kassenbon kein Geld zurück.',
    ],
  ],
  C: [
    'Prägt die Sprache, die wir sprechen, unser Denken?',
    'Welche unserer Gewohnheiten werden die Menschen in hundert Jahren entsetzen?',
    [
      'Eine Gehaltsverhandlung',
      'Du hast anderswo ein besseres Angebot, würdest aber lieber bleiben.',
      'Du leitest die Firma, und das Budget ist eingefroren.',
    ],
    'Ist eine Lüge manchmal rücksichtsvoller als die Wahrheit?',
    'Inwieweit ist Erfolg Glückssache?',
    [
      'Eine Bürgerversammlung',
      'Setz dich für eine autofreie Innenstadt ein.',
      'Du hast dort einen Laden und bangst um dein Geschäft.',
    ],
    'Worüber hast du deine Meinung geändert, und was hat dich überzeugt?',
    'Lässt sich ein Kunstwerk von seinem Schöpfer trennen?',
    [
      'Ein Live-Interview',
      'Du bist von der Presse. Gib dich nicht mit Ausflüchten zufrieden.',
      'Du sprichst für eine Firma, deren neues Produkt gefloppt ist.',
    ],
    'Welche Traditionen sind erhaltenswert, und wer sollte darüber entscheiden?',
    'Wie viel Privatsphäre würdest du für Bequemlichkeit aufgeben?',
    [
      'Der Familienbetrieb',
      'Du willst ihn verkaufen, solange er noch etwas wert ist.',
      'Du willst ihn behalten, koste es, was es wolle.',
    ],
  ],
};
