import type { Openers } from './types';

export const es: Openers = {
  greeting: [
    '¡Hola! Soy Wren. ',
    '¡Hola! Soy Wren. ¡Qué gusto verte! ',
    '¡Hola! Soy Wren. Tenía ganas de charlar contigo. ',
  ],
  questions: {
    general: [
      '¿Cómo estás hoy?',
      '¿Qué ha sido lo mejor de tu semana?',
      '¿Sobre qué has cambiado de opinión últimamente?',
    ],
    rolePlay: [
      'Vamos a practicar la escena. ¿Qué dices primero?',
      'Vamos a representar esta situación. ¿Cómo empezarías?',
      'Hagamos la escena como si fuera real. ¿Cómo iniciarías la conversación?',
    ],
    travel: [
      '¿Adónde te gusta viajar?',
      '¿Cuál es el mejor viaje que has hecho?',
      '¿Algún viaje ha cambiado tu forma de ver tu propio país?',
    ],
    food: [
      '¿Cuál es tu comida favorita?',
      '¿Qué plato te recuerda a tu casa y por qué?',
      '¿Qué crees que revela la cocina de un país sobre su gente?',
    ],
    music: [
      '¿Qué música te gusta?',
      '¿Qué has estado escuchando últimamente?',
      '¿Por qué crees que ciertas canciones nos acompañan toda la vida?',
    ],
    films: [
      '¿Cuál es tu película favorita?',
      '¿Cuál fue la última película que viste y qué te pareció?',
      '¿Qué película aclamada te parece sobrevalorada y por qué?',
    ],
    books: [
      '¿Qué te gusta leer?',
      '¿Qué libro me recomendarías y por qué?',
      '¿Qué libro ha influido más en tu manera de pensar?',
    ],
    sport: [
      '¿Qué deporte te gusta?',
      '¿Cómo empezaste con tu deporte favorito?',
      '¿Crees que el dinero le ha hecho más mal que bien al deporte?',
    ],
    games: [
      '¿A qué te gusta jugar?',
      '¿A qué juego podrías jugar durante horas y por qué?',
      '¿Puede un juego contar una historia tan bien como una novela?',
    ],
    technology: [
      '¿Usas mucho el teléfono?',
      '¿Qué aplicación echarías más de menos y por qué?',
      '¿Qué decisiones no deberíamos dejar nunca en manos de las máquinas?',
    ],
    art: [
      '¿Te gusta dibujar?',
      '¿Cuál fue la última exposición que visitaste?',
      '¿Hace falta entender el arte para disfrutarlo?',
    ],
    nature: [
      '¿Prefieres el mar o la montaña?',
      '¿Adónde vas cuando quieres estar en la naturaleza?',
      '¿A qué renunciarías para proteger la naturaleza?',
    ],
    work: [
      '¿En qué trabajas?',
      '¿Qué es lo que más te gusta de tu trabajo?',
      'Si el dinero no importara, ¿a qué te dedicarías?',
    ],
    family: [
      '¿Tienes hermanos?',
      '¿Qué te gusta hacer con tu familia?',
      '¿Qué tradiciones familiares crees que vale la pena transmitir?',
    ],
  },
};
