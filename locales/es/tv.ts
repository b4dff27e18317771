import type { tv as english } from '@/locales/en/tv';

export const tv: typeof english = {
  openOnPhone: 'Abre Ritma en tu móvil',
  retrying: 'Reintentando…',
  pairing: {
    title: 'Entra con tu móvil',
    goToProfile: 'Ve a <strong>Perfil</strong> y luego a <strong>Conectar la tele</strong>',
    enterCode: 'Escribe este código',
    loading: 'Preparando tu código…',
    expiry: 'Este código caduca en <strong>{{time}}</strong>. Después te mostraremos otro.',
    offline:
      'No podemos conectar con Ritma. Revisa la conexión de tu tele. Seguiremos intentándolo.',
  },
  revoked: {
    title: 'Se ha cerrado la sesión en esta tele',
    message:
      'Tu plan y tu historial están a salvo. Entra con tu móvil para seguir entrenando aquí.',
    action: 'Volver a entrar',
  },
  membership: {
    title: 'Únete a Ritma para ver esta clase',
    goToProfile: 'Ve a <strong>Perfil</strong> y elige una suscripción',
    wait: 'Tu clase empezará automáticamente',
    ended: 'Tu suscripción ha terminado. Renuévala en el móvil e inténtalo de nuevo.',
    keepBrowsing: 'Seguir explorando',
  },
  board: {
    plan: 'Tu plan',
    restDay: 'Hoy toca descansar',
    continueWatching: 'Seguir viendo',
    minutesLeft: '{{count}} min para acabar',
    newClasses: 'Clases nuevas',
    newPlan: {
      none: 'Responde a cinco preguntas rápidas en tu móvil y tu plan aparecerá aquí.',
      completed: 'Crea tus próximas ocho semanas en el móvil y aparecerán aquí.',
    },
    browseHint: 'Busca una clase para hoy',
  },
  classDetail: { restart: 'Desde el principio', favourited: 'En tus favoritas' },
  player: {
    seekHint:
      'Izquierda y derecha saltan {{seconds}} segundos. Pulsa abajo para ver los capítulos.',
    chapterHint: 'Izquierda y derecha cambian de capítulo.',
  },
  profile: {
    manageOnPhone: 'Cambia tu plan y tu suscripción desde Ritma en tu móvil.',
    signOutTitle: '¿Cerrar sesión en esta tele?',
    signOutMessage: 'Necesitarás tu móvil para volver a entrar.',
  },
  exit: {
    title: '¿Salir de Ritma?',
    message: 'Tu sesión seguirá abierta en esta tele.',
    confirm: 'Salir',
  },
};
