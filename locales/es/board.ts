import type { board as english } from '@/locales/en/board';

export const board: typeof english = {
  greetings: {
    welcome: 'Bienvenida',
    morning: 'Buenos días',
    afternoon: 'Buenas tardes',
    evening: 'Hola',
  },
  greetingWithName: '{{greeting}}, {{name}}',
  streak: '{{count}} sem',
  streakLabel: 'Semanas seguidas: {{count}}. Abrir tu historial',
  dayAndTime: '{{day}} · {{time}}',
  seePlan: 'Ver plan',
  doneForToday: 'Por hoy has terminado.',
  takeItEasy: 'Tómatelo con calma.',
  nextClassTomorrow: 'Tu próxima clase es mañana.',
  nextClassOn: 'Tu próxima clase es el {{date}}.',
  playStretch: 'Estirar con calma {{minutes}} min',
  playDownloadedStretch: 'Estirar {{minutes}} min (descargada)',
};
