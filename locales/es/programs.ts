import type { programs as english } from '@/locales/en/programs';

export const programs: typeof english = {
  title: 'Programas',
  detailTitle: 'Programa',
  listError: 'No hemos podido cargar los programas',
  detailError: 'No hemos podido cargar este programa',
  emptyTitle: 'Aún no hay programas',
  emptyMessage: 'Nuestras entrenadoras los están preparando. Vuelve pronto.',
  weekCount_one: '{{count}} semana',
  weekCount_other: '{{count}} semanas',
  week: 'Sem. {{number}}',
  add: 'Añadir a mi plan',
  addHint_one: 'Añade {{count}} clase en un día de entreno.',
  addHint_other: '{{count}} clases, en orden, en tus días de entreno.',
  alreadyAdded: 'Este programa ya está en tu plan.',
  added: '{{title}} empieza el {{date}}.',
  start: {
    title: '¿Cuándo empiezas?',
    nextTrainingDay: 'En mi próximo día de entreno',
    afterCurrentClasses: 'Después de mis clases actuales',
    nextTrainingDayHint: '{{dates}}. Tus otras clases irán después.',
    afterCurrentClassesHint: '{{dates}}. No se mueve nada más.',
    confirm_one: 'Añadir {{count}} clase',
    confirm_other: 'Añadir {{count}} clases',
  },
};
