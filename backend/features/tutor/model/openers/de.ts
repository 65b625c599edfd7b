import type { Openers } from './types';

export const de: Openers = {
  greeting: [
    'Hallo! Ich bin Wren. ',
    'Hallo, ich bin Wren. Schön, dich zu sehen! ',
    'Hallo, hier ist Wren. Ich habe mich auf unser Gespräch gefreut. ',
  ],
  questions: {
    general: [
      'Wie geht es dir heute?',
      'Was war das Schönste an deiner Woche?',
      'Worüber hast du in letzter Zeit deine Meinung geändert?',
    ],
    rolePlay: [
      'Wir spielen die Szene. Was sagst du zuerst?',
      'Lass uns die Situation durchspielen. Wie würdest du anfangen?',
      'Spielen wir die Szene, als wäre sie echt. Wie würdest du das Gespräch eröffnen?',
    ],
    travel: [
      'Wohin reist du gern?',
      'Was war bisher deine schönste Reise?',
      'Hat eine Reise schon einmal deinen Blick auf dein eigenes Land verändert?',
    ],
    food: [
      'Was isst du gern?',
      'Welches Gericht erinnert dich an zu Hause, und warum?',
      'Was verrät die Küche eines Landes deiner Meinung nach über seine Menschen?',
    ],
    music: [
      'Welche Musik magst du?',
      'Was hast du in letzter Zeit oft gehört?',
      'Woran liegt es wohl, dass uns manche Lieder ein Leben lang begleiten?',
    ],
    films: [
      'Was ist dein Lieblingsfilm?',
      'Welchen Film hast du zuletzt gesehen, und wie war er?',
      'Welchen gefeierten Film hältst du für überschätzt, und warum?',
    ],
    books: [
      'Was liest du gern?',
      'Welches Buch würdest du mir empfehlen, und warum?',
      'Welches Buch hat dein Denken am stärksten geprägt?',
    ],
    sport: [
      'Welchen Sport magst du?',
      'Wie bist du zu deinem Lieblingssport gekommen?',
      'Hat das Geld dem Sport mehr geschadet als genützt?',
    ],
    games: [
      'Was spielst du gern?',
      'Welches Spiel könntest du stundenlang spielen, und warum?',
      'Kann ein Spiel eine Geschichte so gut erzählen wie ein Roman?',
    ],
    technology: [
      'Benutzt du dein Handy oft?',
      'Welche App würdest du am meisten vermissen, und warum?',
      'Welche Entscheidungen sollten wir niemals Maschinen überlassen?',
    ],
    art: [
      'Malst du gern?',
      'Welche Ausstellung hast du zuletzt besucht?',
      'Muss man Kunst verstehen, um sie genießen zu können?',
    ],
    nature: [
      'Magst du lieber das Meer oder die Berge?',
      'Wohin gehst du, wenn du in der Natur sein möchtest?',
      'Worauf würdest du verzichten, um die Natur zu schützen?',
    ],
    work: [
      'Was bist du von Beruf?',
      'Was gefällt dir an deiner Arbeit am besten?',
      'Welche Arbeit würdest du wählen, wenn Geld keine Rolle spielte?',
    ],
    family: [
      'Hast du Geschwister?',
      'Was unternimmst du gern mit deiner Familie?',
      'Welche Familientraditionen sind es wert, weitergegeben zu werden?',
    ],
  },
};
