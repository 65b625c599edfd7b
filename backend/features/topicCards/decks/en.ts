import type { Decks } from './types';

export const en: Decks = {
  A: [
    'What do you eat for breakfast?',
    'Who is in your family?',
    ['In a café', 'You order a drink and a cake.', 'You work here. Take the order.'],
    'What do you do at the weekend?',
    'What is the weather like today?',
    ['In the street', 'You are looking for the station.', 'You live here. Show the way.'],
    'What music do you like?',
    'What do you like about your town?',
    ['At the market', 'You want to buy fruit. Ask the price.', 'You sell fruit.'],
    'What is your favourite animal? Why?',
    'Where do you want to travel?',
    [
      'Plans for Saturday',
      'Invite your friend to the cinema.',
      'You are busy on Saturday. Suggest another day.',
    ],
  ],
  B: [
    'What is the best trip you have ever taken?',
    'Why did you start learning a language, and what keeps you going?',
    [
      'At a hotel',
      'Your room is too noisy. Ask for another.',
      'You are the receptionist, and the hotel is full.',
    ],
    'Which festival would you show a visitor, and why?',
    'Is it better to live in a city or in the country?',
    [
      'A job interview',
      'You want the job. Talk about your strengths.',
      'You are the manager. Ask about experience.',
    ],
    'What did you want to be when you were a child?',
    'Which film or book has changed the way you think?',
    [
      'Sharing a flat',
      'You want to throw a party on Friday.',
      'You have an exam on Saturday morning.',
    ],
    'What would you do with a year off?',
    'Which habit would you like to change, and how?',
    [
      'In a shop',
      'Your new phone is broken and you have lost the receipt.',
      'You work here, and give no refunds without a receipt.',
    ],
  ],
  C: [
    'Does the language we speak shape the way we think?',
    'Which of today’s habits will shock people in a hundred years?',
    [
      'A pay negotiation',
      'You have a better offer elsewhere, but would rather stay.',
      'You are the boss, and the budget is frozen.',
    ],
    'Is it ever kinder to lie?',
    'How much of success is down to luck?',
    [
      'A town meeting',
      'Make the case for banning cars from the centre.',
      'You own a shop there, and fear for your business.',
    ],
    'What have you changed your mind about, and what persuaded you?',
    'Can a work of art be separated from its maker?',
    [
      'A live interview',
      'You are a journalist. Do not settle for evasive answers.',
      'You speak for a company whose new product has flopped.',
    ],
    'Which traditions are worth keeping, and who should decide?',
    'How much privacy would you give up for convenience?',
    [
      'The family business',
      'You want to sell it while it is still worth something.',
      'You want to keep it, whatever the cost.',
    ],
  ],
};
