import type { reminders as english } from '@/locales/en/reminders';

export const reminders: typeof english = {
  channelName: 'Recordatorios de clases',
  title: 'Hora de moverse',
  body: 'Tu clase de hoy te espera.',
  remindMe: 'Recordatorio',
  schedule: 'Los días de entreno, {{time}}',
  permissionHint:
    'Las notificaciones de Ritma están desactivadas. Permítelas en los ajustes del dispositivo para recibir recordatorios.',
};
