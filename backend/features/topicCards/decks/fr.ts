import type { Decks } from './types';

export const fr: Decks = {
  A: [
    'Qu’est-ce que tu manges au petit-déjeuner ?',
    'Qui fait partie de ta famille ?',
    ['Au café', 'Tu commandes une boisson et un gâteau.', 'Tu travailles ici. Prends la commande.'],
    'Qu’est-ce que tu fais le week-end ?',
    'Quel temps fait-il aujourd’hui ?',
    ['Dans la rue', 'Tu cherches la gare.', 'Tu habites ici. Indique le chemin.'],
    'Quelle musique aimes-tu ?',
    'Qu’est-ce que tu aimes dans ta ville ?',
    ['Au marché', 'Tu veux acheter des fruits. Demande le prix.', 'Tu vends des fruits.'],
    'Quel est ton animal préféré ? Pourquoi ?',
    'Où veux-tu voyager ?',
    [
      'Des projets pour samedi',
      'Invite ton ami au cinéma.',
      'Tu n’es pas libre samedi. Propose un autre jour.',
    ],
  ],
  B: [
    'Quel est le plus beau voyage que tu aies fait ?',
    'Pourquoi as-tu commencé à apprendre une langue, et qu’est-ce qui te motive ?',
    [
      'À l’hôtel',
      'Ta chambre est trop bruyante. Demandes-en une autre.',
      'Tu es réceptionniste et l’hôtel est complet.',
    ],
    'Quelle fête ferais-tu découvrir à un visiteur, et pourquoi ?',
    'Vaut-il mieux vivre en ville ou à la campagne ?',
    [
      'Un entretien d’embauche',
      'Tu veux le poste. Parle de tes points forts.',
      'Tu diriges l’équipe. Pose des questions sur l’expérience.',
    ],
    'Que voulais-tu devenir quand tu étais enfant ?',
    'Quel film ou quel livre a changé ta façon de penser ?',
    ['En colocation', 'Tu veux organiser une fête vendredi.', 'Tu as un examen samedi matin.'],
    'Que ferais-tu d’une année de liberté ?',
    'Quelle habitude aimerais-tu changer, et comment ?',
    [
      'Dans un magasin',
      'Ton nouveau téléphone est en panne et tu as perdu le ticket.',
      'Tu travailles ici et tu ne rembourses rien sans ticket.',
    ],
  ],
  C: [
    'La langue que nous parlons façonne-t-elle notre pensée ?',
    'Lesquelles de nos habitudes choqueront les gens dans cent ans ?',
    [
      'Une négociation salariale',
      'Tu as une meilleure offre ailleurs, mais tu préférerais rester.',
      'Tu diriges l’entreprise et le budget est gelé.',
    ],
    'Est-il parfois plus charitable de mentir ?',
    'Quelle est la part de la chance dans la réussite ?',
    [
      'Une réunion publique',
      'Plaide pour l’interdiction des voitures dans le centre.',
      'Tu y tiens une boutique et tu crains pour ton commerce.',
    ],
    'Sur quoi as-tu changé d’avis, et pour quelle raison ?',
    'Peut-on séparer l’œuvre de l’artiste ?',
    [
      'Une interview en direct',
      'Tu es journaliste. N’accepte pas la langue de bois.',
      'Tu représentes une entreprise dont le nouveau produit a fait un flop.',
    ],
    'Quelles traditions méritent d’être préservées, et à qui d’en décider ?',
    'Quelle part de ta vie privée sacrifierais-tu au confort ?',
    [
      'L’entreprise familiale',
      'Tu veux la vendre tant qu’elle vaut encore quelque chose.',
      'Tu veux la garder coûte que coûte.',
    ],
  ],
};
