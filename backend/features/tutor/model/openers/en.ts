import type { Openers } from './types';

export const en: Openers = {
  greeting: [
    "Hi! I'm Wren. ",
    "Hi, it's Wren. Good to see you! ",
    "Hello, Wren here. I've been looking forward to this. ",
  ],
  questions: {
    general: [
      'How are you today?',
      'What has been the best part of your week?',
      'What is something you have changed your mind about lately?',
    ],
    rolePlay: [
      "Let's act it out. What do you say first?",
      "Let's act out this situation together. How would you begin?",
      "Let's play the scene as if it were real. How would you open the conversation?",
    ],
    travel: [
      'Where do you like to travel?',
      'What is the best trip you have ever taken?',
      'Has a journey ever changed the way you see your own country?',
    ],
    food: [
      'What is your favourite food?',
      'Which dish reminds you of home, and why?',
      "What do you think a country's cooking reveals about its people?",
    ],
    music: [
      'What music do you like?',
      'What have you been listening to lately?',
      'Why do you think certain songs stay with us for life?',
    ],
    films: [
      'What is your favourite film?',
      'What was the last film you saw, and did you like it?',
      'Which acclaimed film do you find overrated, and why?',
    ],
    books: [
      'What do you like to read?',
      'Which book would you recommend to me, and why?',
      'Which book has most shaped the way you think?',
    ],
    sport: [
      'What sport do you like?',
      'How did you get into your favourite sport?',
      'Has money done sport more harm than good?',
    ],
    games: [
      'What games do you play?',
      'Which game could you play for hours, and why?',
      'Can a game tell a story as well as a novel can?',
    ],
    technology: [
      'Do you use your phone a lot?',
      'Which app would you miss most, and why?',
      'Which decisions should we never hand over to machines?',
    ],
    art: [
      'Do you like to draw?',
      'What was the last exhibition you went to?',
      'Does art need to be understood to be enjoyed?',
    ],
    nature: [
      'Do you like the sea or the mountains?',
      'Where do you go when you want to be in nature?',
      'What would you be willing to give up to protect nature?',
    ],
    work: [
      'What is your job?',
      'What do you enjoy most about your work?',
      'If money were no object, what work would you choose?',
    ],
    family: [
      'Do you have brothers or sisters?',
      'What do you like doing with your family?',
      'Which family traditions do you think are worth passing on?',
    ],
  },
};
