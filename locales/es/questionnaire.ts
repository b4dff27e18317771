import type { questionnaire as english } from '@/locales/en/questionnaire';

export const questionnaire: typeof english = {
  step: 'Paso {{number}} de {{total}}',
  steps: {
    goal: {
      question: '¿Qué te gustaría conseguir?',
      hint: 'Elige lo que más te importe ahora.',
      required: 'Elige un objetivo para continuar.',
    },
    level: {
      question: '¿Cuál es tu punto de partida?',
      hint: 'Ajustaremos cada clase a tu nivel.',
      required: 'Elige tu nivel para continuar.',
    },
    disciplines: {
      question: '¿Cómo te gusta moverte?',
      hint: 'Elige al menos una disciplina para tu plan.',
      required: 'Elige al menos una disciplina para continuar.',
    },
    place: {
      question: '¿Dónde vas a entrenar?',
      hint: 'Elegiremos clases que encajen en tu espacio.',
      required: 'Elige dónde entrenarás para continuar.',
    },
    trainingDays: {
      question: '¿Cuándo quieres entrenar?',
      hint: 'Elige algo realista. Podrás cambiarlo después.',
      required: 'Elige al menos un día de entreno.',
    },
  },
  goals: {
    getStronger: 'Ganar fuerza',
    loseWeight: 'Perder peso',
    improveFitness: 'Mejorar mi forma física',
    improveFlexibility: 'Ser más flexible',
    reduceStress: 'Reducir el estrés',
  },
  places: { home: 'En casa', gym: 'En el gimnasio', both: 'Un poco de cada' },
  descriptions: {
    getStronger: 'Gana músculo y siéntete capaz',
    loseWeight: 'Clases enérgicas que suben el pulso',
    improveFitness: 'Más resistencia para el día a día',
    improveFlexibility: 'Muévete con soltura y sin rigidez',
    reduceStress: 'Clases tranquilas que despejan la mente',
    beginner: 'Empiezo ahora o vuelvo tras una pausa',
    intermediate: 'Entreno casi cada semana y sé lo básico',
    advanced: 'Entreno a menudo y me gustan los retos',
    home: 'Un poco de espacio y material sencillo',
    gym: 'Pesas, poleas y máquinas',
    both: 'Clases en casa y en el gimnasio, por turnos',
  },
  continue: 'Continuar',
  continueWith: 'Continuar ({{count}})',
  generate: 'Crear mi plan',
  replaceTitle: '¿Sustituir tu plan actual?',
  replaceMessage: 'Tu nuevo plan empieza hoy. Las clases que has hecho seguirán en tu historial.',
  replace: 'Empezar el plan nuevo',
};
