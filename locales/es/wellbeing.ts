import type { wellbeing as english } from '@/locales/en/wellbeing';

export const wellbeing: typeof english = {
  waterUnit: 'ml',
  waterGoal: 'de {{goal}} ml de agua',
  waterSummary: '{{amount}} de {{goal}} ml de agua. Editar objetivo',
  addWater: '+{{amount}} ml',
  undoWater: 'Deshacer {{amount}} ml',
  waterLimit: 'Puedes registrar hasta {{limit}} ml al día. Beber más puede ser perjudicial.',
  goalTitle: 'Objetivo diario de agua',
  goalLabel: 'Objetivo en ml',
  goalRange: 'Elige entre {{min}} y {{max}} ml.',
  moodTitle: '¿Cómo te sientes?',
  moodSaved: 'Guardado',
  moods: { drained: 'Agotada', low: 'Floja', okay: 'Normal', good: 'Bien', great: 'Genial' },
  addNote: 'Añadir una nota',
  noteTitle: '¿Qué quieres anotar?',
  noteLabel: 'Nota',
};
