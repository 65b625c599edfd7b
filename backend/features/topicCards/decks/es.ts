import type { Decks } from './types';

export const es: Decks = {
  A: [
    '¿Qué desayunas?',
    '¿Quiénes forman tu familia?',
    ['En una cafetería', 'Pides una bebida y un pastel.', 'Trabajas aquí. Toma el pedido.'],
    '¿Qué haces el fin de semana?',
    '¿Qué tiempo hace hoy?',
    ['En la calle', 'Buscas la estación.', 'Vives aquí. Explica el camino.'],
    '¿Qué música te gusta?',
    '¿Qué te gusta de tu ciudad?',
    ['En el mercado', 'Quieres comprar fruta. Pregunta el precio.', 'Vendes fruta.'],
    '¿Cuál es tu animal favorito? ¿Por qué?',
    '¿Adónde quieres viajar?',
    [
      'Planes para el sábado',
      'Invita a tu amigo al cine.',
      'El sábado no puedes. Propón otro día.',
    ],
  ],
  B: [
    '¿Cuál es el mejor viaje que has hecho?',
    '¿Por qué empezaste a aprender un idioma y qué te anima a seguir?',
    [
      'En un hotel',
      'Tu habitación es muy ruidosa. Pide otra.',
      'Eres recepcionista y el hotel está lleno.',
    ],
    '¿Qué fiesta le enseñarías a un visitante y por qué?',
    '¿Es mejor vivir en la ciudad o en el campo?',
    [
      'Una entrevista de trabajo',
      'Quieres el puesto. Habla de tus puntos fuertes.',
      'Diriges el equipo. Pregunta por la experiencia.',
    ],
    'En tu infancia, ¿qué querías ser de mayor?',
    '¿Qué película o libro ha cambiado tu forma de pensar?',
    [
      'Un piso compartido',
      'Quieres hacer una fiesta el viernes.',
      'Tienes un examen el sábado por la mañana.',
    ],
    '¿Qué harías con un año libre?',
    '¿Qué costumbre te gustaría cambiar y cómo?',
    [
      'En una tienda',
      'Tu teléfono nuevo no funciona y has perdido el recibo.',
      'Trabajas aquí y no devuelves el dinero sin recibo.',
    ],
  ],
  C: [
    '¿Condiciona la lengua que hablamos nuestra manera de pensar?',
    '¿Qué costumbres de hoy escandalizarán a la gente dentro de cien años?',
    [
      'Una negociación salarial',
      'Tienes una oferta mejor en otro sitio, pero preferirías quedarte.',
      'Estás al mando y el presupuesto está congelado.',
    ],
    '¿Hay ocasiones en que mentir es más compasivo?',
    '¿Hasta qué punto el éxito es cuestión de suerte?',
    [
      'Una asamblea vecinal',
      'Defiende que se prohíban los coches en el centro.',
      'Tienes allí una tienda y temes por tu negocio.',
    ],
    '¿Sobre qué has cambiado de opinión y qué te convenció?',
    '¿Se puede separar una obra de arte de su autor?',
    [
      'Una entrevista en directo',
      'Eres periodista. No te conformes con evasivas.',
      'Eres portavoz de una empresa cuyo nuevo producto ha fracasado.',
    ],
    '¿Qué tradiciones merece la pena conservar y quién debería decidirlo?',
    '¿A cuánta privacidad renunciarías a cambio de comodidad?',
    [
      'El negocio familiar',
      'Quieres venderlo mientras aún valga algo.',
      'Quieres conservarlo, cueste lo que cueste.',
    ],
  ],
};
