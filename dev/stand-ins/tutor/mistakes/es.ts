import type { MistakeRule } from './kinds';

export const es: MistakeRule[] = [
  ['spelling', /\b(s|est|v)oi\b/i, '$1oy'],
  [
    'passingState',
    /\b(?:yo\s+)?soy\s+((?:muy )?(?:cansad|enferm|content|ocupad|enojad)[oa]|bien|en casa)\b/i,
    'estoy $1',
  ],
  ['passingState', /\bes ((?:muy )?(?:enferm|content|enojad)[oa]|en casa)\b/i, 'está $1'],
  ['passingState', /\bsomos ((?:muy )?(?:cansad|content|ocupad)[oa]s|en casa)\b/i, 'estamos $1'],
  ['otherVerb', /\b(?:soy|estoy) (\S+ años|hambre|sed|miedo)\b/i, 'tengo $1'],
  ['otherVerb', /\bes (calor|sol|viento)\b/i, 'hace $1'],
  ['verbAgreement', /\byo (habl|viv|trabaj|estudi|quier|beb)[ae]s?\b/i, 'yo $1o'],
  ['verbAgreement', /\byo tienes?\b/i, 'yo tengo'],
  ['verbAgreement', /\bme gusta (los|las)\b/i, 'me gustan $1'],
  ['gender', /\bla (problema|día|idioma|tema|mapa|perro|libro)\b/i, 'el $1'],
  ['gender', /\bel (casa|mano|gente|ciudad|comida)\b/i, 'la $1'],
  ['gender', /\bun (casa|mesa|cerveza|manzana|ciudad)\b/i, 'una $1'],
  ['plural', /\b(dos|tres|cuatro) (herman[oa]|amig[oa]|gato|perro|libro)\b/i, '$1 $2s'],
  ['linkingWord', /\b(voy|vamos|fui) (?:a|en) el (cine|parque|mercado)\b/i, '$1 al $2'],
  ['extraWord', /\bmás (mejor|peor)\b/i, '$1'],
  ['wordOrder', /\b(roj[oa]|azul|negr[oa]) (coche|casa|gato)\b/i, '$2 $1'],
  ['spelling', /\bespanol/i, 'español'],
  ['spelling', /\btambien\b/i, 'también'],
  ['spelling', /(\d) anos\b/i, '$1 años'],
];
