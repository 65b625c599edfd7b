import type { MistakeRule } from './kinds';

export const fr: MistakeRule[] = [
  ['otherVerb', /\bje suis (\S+ ans|faim|soif|peur)\b/i, "j'ai $1"],
  ['pastForm', /\bj['’]ai (allé|venu|arrivé|resté|parti)/i, 'je suis $1'],
  ['verbAgreement', /\bje (?:es|est)\b/i, 'je suis'],
  ['verbAgreement', /\bje (?:va|vas|aller)\b/i, 'je vais'],
  ['verbAgreement', /\b(ils|elles) (parle|mange|aime|habite)\b/i, '$1 $2nt'],
  ['beforeVowel', /\bje (ai|aime|adore|habite|écoute|étudie)\b/i, "j'$1"],
  ['gender', /\bun (maison|voiture|pomme|table|chambre)\b/i, 'une $1'],
  ['gender', /\ble (maison|voiture|pomme|table|musique)\b/i, 'la $1'],
  ['gender', /\bla (problème|fromage|musée|chien)\b/i, 'le $1'],
  ['plural', /\b(deux|trois|quatre) (frère|sœur|ami|chat|chien|livre)\b/i, '$1 $2s'],
  ['linkingWord', /à le (cinéma|parc|marché|restaurant)/i, 'au $1'],
  ['linkingWord', /\b(vais|habite) (?:à|au) (France|Espagne|Allemagne|Chine|Inde)\b/i, '$1 en $2'],
  ['otherWord', /\b(le|est) plus bon\b/i, '$1 meilleur'],
  ['wordOrder', /\b(rouge|bleue?|noire?) (voiture|maison|chat)\b/i, '$2 $1'],
  ['spelling', /\bfrancais/i, 'français'],
  ['spelling', /\bbeacoup\b/i, 'beaucoup'],
];
