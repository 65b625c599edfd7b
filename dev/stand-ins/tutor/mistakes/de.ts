import type { MistakeRule } from './kinds';

export const de: MistakeRule[] = [
  ['otherVerb', /\bich habe (\S+) Jahre(?: alt|(?=[.!]?$))/i, 'ich bin $1 Jahre alt'],
  ['otherVerb', /\bich bin (Hunger|Durst|Angst)\b/i, 'ich habe $1'],
  [
    'pastForm',
    /\bich habe ((?:\S+ ){0,4})(gegangen|gekommen|geblieben|gereist)\b/i,
    'ich bin $1$2',
  ],
  ['pastForm', /\bgeesst\b/i, 'gegessen'],
  ['verbAgreement', /^ich (hab|geh|wohn|komm|spiel|lern|trink|heiß)(?:en|s?t)\b/i, 'ich $1e'],
  ['verbAgreement', /^du (geh|wohn|komm|spiel|lern|trink)(?:en?|t)\b/i, 'du $1st'],
  ['verbAgreement', /^ich (?:ist|bist)\b/i, 'ich bin'],
  [
    'nounCase',
    /\b(habe|möchte|sehe|kaufe|trinke) ([mk]?ein) (Hund|Bruder|Kaffee|Tee|Apfel|Tisch|Termin)\b/i,
    '$1 $2en $3',
  ],
  ['nounCase', /\bmit (?:der|den|das) (Bus|Zug|Auto|Fahrrad)\b/i, 'mit dem $1'],
  ['nounCase', /\bich bin (kalt|warm)\b/i, 'mir ist $1'],
  ['gender', /\bein (Katze|Frau|Schwester|Frage|Wohnung)\b/i, 'eine $1'],
  ['gender', /\b(?:der|die) (Auto|Buch|Haus|Kind)\b/i, 'das $1'],
  ['wordOrder', /^(heute|gestern|morgen|jetzt|dann) (ich|du|er|wir) (\p{L}+)/iu, '$1 $3 $2'],
  ['wordOrder', /\bweil ich (bin|habe) (\p{L}+)(?=[.,!]|$)/iu, 'weil ich $2 $1'],
  ['linkingWord', /\b(gehe|fahre) zu Hause/i, '$1 nach Hause'],
  ['negation', /\bhabe nicht (Zeit|Lust)\b/i, 'habe keine $1'],
  ['capital', /\bh(und|aus|unger)\b/, 'H$1'],
  ['capital', /\bk(atze|affee|ind)\b/, 'K$1'],
  ['spelling', /\bvieleicht\b/i, 'vielleicht'],
];
