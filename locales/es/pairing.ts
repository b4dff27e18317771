import type { pairing as english } from '@/locales/en/pairing';

export const pairing: typeof english = {
  title: 'Conectar la tele',
  headline: 'Entrena en pantalla grande',
  instructions: 'Abre Ritma en tu tele y escribe el código de 6 caracteres que aparece.',
  codeLabel: 'Código de la tele',
  incomplete: 'Escribe los 6 caracteres',
  incompleteHint: 'Los verás en la pantalla de tu tele.',
  invalid: 'Código no válido',
  invalidHint: 'Revisa el código en tu tele e inténtalo de nuevo. Cada código dura 10 minutos.',
  ambiguousHint: 'Los códigos nunca llevan las cifras 0 y 1 ni las letras O, I y L. Mira tu tele.',
  locked: 'Demasiados códigos incorrectos',
  lockedHint: 'Para proteger tu cuenta, no podrás escribir otro durante unos minutos.',
  retryIn: 'Reintentar en {{time}}',
  failed: 'No hemos podido conectar tu tele',
  confirmTitle: '¿Es tu tele?',
  confirmMessage:
    'La tele que muestra {{code}} iniciará sesión en tu cuenta. Continúa solo si la tienes delante.',
  confirm: 'Sí, conectarla',
  connected: 'Tu tele está conectada',
  connectedHint:
    'Verás tu plan en la pantalla grande enseguida. Puedes cerrar su sesión cuando quieras desde tus dispositivos.',
  seeDevices: 'Ver mis dispositivos',
};
