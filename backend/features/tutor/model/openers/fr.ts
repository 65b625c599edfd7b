import type { Openers } from './types';

export const fr: Openers = {
  greeting: [
    'Salut ! Je suis Wren. ',
    "Salut, c'est Wren. Ça fait plaisir de te voir ! ",
    "Bonjour, c'est Wren. J'avais hâte de discuter avec toi. ",
  ],
  questions: {
    general: [
      "Comment ça va aujourd'hui ?",
      'Quel a été le meilleur moment de ta semaine ?',
      "Sur quel sujet as-tu changé d'avis récemment ?",
    ],
    rolePlay: [
      "On joue la scène. Qu'est-ce que tu dis d'abord ?",
      'Jouons cette situation ensemble. Comment commencerais-tu ?',
      'Jouons la scène comme si elle était réelle. Comment engagerais-tu la conversation ?',
    ],
    travel: [
      'Où aimes-tu voyager ?',
      'Quel est le plus beau voyage que tu aies fait ?',
      'Un voyage a-t-il déjà changé ton regard sur ton propre pays ?',
    ],
    food: [
      'Quel est ton plat préféré ?',
      'Quel plat te rappelle ton enfance, et pourquoi ?',
      "Selon toi, que révèle la cuisine d'un pays sur ses habitants ?",
    ],
    music: [
      'Quelle musique aimes-tu ?',
      "Qu'est-ce que tu écoutes en ce moment ?",
      'À ton avis, pourquoi certaines chansons nous suivent-elles toute la vie ?',
    ],
    films: [
      'Quel est ton film préféré ?',
      "Quel est le dernier film que tu as vu, et qu'en as-tu pensé ?",
      'Quel film encensé trouves-tu surestimé, et pourquoi ?',
    ],
    books: [
      "Qu'est-ce que tu aimes lire ?",
      'Quel livre me conseillerais-tu, et pourquoi ?',
      'Quel livre a le plus façonné ta manière de penser ?',
    ],
    sport: [
      'Quel sport aimes-tu ?',
      'Comment as-tu découvert ton sport préféré ?',
      "L'argent a-t-il fait plus de mal que de bien au sport ?",
    ],
    games: [
      'À quoi aimes-tu jouer ?',
      'À quel jeu pourrais-tu jouer pendant des heures ?',
      "Un jeu peut-il raconter une histoire aussi bien qu'un roman ?",
    ],
    technology: [
      'Tu utilises beaucoup ton téléphone ?',
      'Quelle application te manquerait le plus, et pourquoi ?',
      'Quelles décisions ne devrait-on jamais confier à des machines ?',
    ],
    art: [
      'Tu aimes dessiner ?',
      'Quelle est la dernière exposition que tu as vue ?',
      "Faut-il comprendre l'art pour l'apprécier ?",
    ],
    nature: [
      'Tu préfères la mer ou la montagne ?',
      'Où vas-tu quand tu as envie de nature ?',
      'À quoi renoncerais-tu pour protéger la nature ?',
    ],
    work: [
      'Quel est ton métier ?',
      "Qu'est-ce qui te plaît le plus dans ton travail ?",
      "Si l'argent n'entrait pas en compte, quel métier choisirais-tu ?",
    ],
    family: [
      'Tu as des frères et sœurs ?',
      "Qu'est-ce que tu aimes faire en famille ?",
      "Quelles traditions familiales méritent d'être transmises, selon toi ?",
    ],
  },
};
