import type { billing as english } from '@/locales/en/billing';

export const billing: typeof english = {
  membership: 'Suscripción',
  headlines: {
    planReady: 'Tu plan de 8 semanas está listo',
    join: 'Desbloquea todo Ritma',
    change: 'Cambia tu suscripción',
  },
  benefits: {
    classes: 'Todas las clases y novedades cada semana',
    menus: 'Menús semanales y listas de la compra',
    devices: 'En móvil, tableta y tele, o sin conexión',
  },
  terms: { monthly: 'Mensual', quarterly: 'Trimestral', semiannual: 'Semestral' },
  periods: { monthly: 'al mes', quarterly: 'cada 3 meses', semiannual: 'cada 6 meses' },
  freeTrial: {
    day_one: '{{count}} día gratis',
    day_other: '{{count}} días gratis',
    month_one: '{{count}} mes gratis',
    month_other: '{{count}} meses gratis',
  },
  noTrial: 'Sin prueba gratis',
  mostFlexible: 'La más flexible',
  monthlyPrice: '{{price}} al mes',
  saving: '−{{percent}}\u00a0%',
  current: 'Actual',
  conditions: {
    trial: '{{trial}}; luego, {{price}} {{period}}.',
    paid: '{{price}} {{period}}, desde hoy.',
    change: '{{price}} {{period}} al renovar.',
    current: 'Elige otra opción para cambiar.',
  },
  renewal: 'Se renueva sola. Cancela cuando quieras.',
  actions: {
    trial: 'Probar {{trial}}',
    paid: 'Suscribirme por {{price}}',
    change: 'Confirmar el cambio',
    current: 'Tu suscripción actual',
  },
  restore: 'Restaurar compras',
  restoring: 'Restaurando…',
  links: { terms: 'Términos', privacy: 'Privacidad' },
  loadingPrices: 'Cargando precios…',
  slow: 'Seguimos esperando a la tienda. Puede tardar un poco.',
  outage: {
    title: 'La tienda no responde',
    message: 'No hemos podido cargar los precios. Inténtalo de nuevo en un momento.',
  },
  offline: {
    title: 'No tienes conexión',
    message: 'Conéctate a internet para ver los precios.',
  },
  storeFailed: 'La tienda no ha podido completarlo. Inténtalo de nuevo en un momento.',
  notices: {
    cancelled: 'Compra cancelada. No se te ha cobrado nada.',
    pending: 'Tu compra está pendiente. Tendrás acceso en cuanto la tienda la apruebe.',
    unverified:
      'Tu compra se ha realizado, pero aún no podemos confirmarla. Seguiremos intentándolo: no hace falta que la repitas.',
    lapsed: 'La tienda nos ha enviado una suscripción que ya ha terminado. Inténtalo de nuevo.',
    nothingToRestore: 'No hay ninguna suscripción que restaurar en esta cuenta de la tienda.',
  },
  welcome: '¡Bienvenida a Ritma! Ya tienes acceso a todo.',
  termChanged: 'Hecho. El nuevo precio se aplicará en tu próxima renovación.',
  alreadyMember: 'Ya estás suscrita, así que no tienes que pagar nada.',
  restored: 'Hemos restaurado tu suscripción.',
  memberships: {
    monthly: 'Suscripción mensual',
    quarterly: 'Suscripción trimestral',
    semiannual: 'Suscripción semestral',
  },
  freeAccount: 'Cuenta gratuita',
  stores: { apple: 'el App Store', google: 'Google Play' },
  summaries: {
    trial: 'Prueba gratis · se renueva el {{date}}',
    trialEnding: 'Prueba gratis · termina el {{date}}',
    active: 'Activa · se renueva el {{date}}',
    ending: 'Activa · termina el {{date}}',
    grace: 'Pago pendiente hasta el {{date}}',
    expired: 'Tu suscripción terminó el {{date}}',
    none: 'Suscríbete y accede a todas las clases y menús',
  },
  explanations: {
    trial:
      'El primer cobro será el {{date}}. Para evitarlo, cancela en {{store}} al menos un día antes.',
    trialEnding:
      'La renovación está desactivada y no se te cobrará nada. Tienes acceso hasta el {{date}}.',
    active:
      'Tu suscripción se renueva automáticamente en {{store}}. Puedes cancelarla cuando quieras.',
    ending:
      'La renovación está desactivada. Tienes acceso hasta el {{date}} y puedes renovar en {{store}}.',
    grace:
      'Tu último pago ha fallado. Actualiza tu método de pago en {{store}} antes del {{date}} para conservar tu suscripción.',
    expired: 'Tu plan, tus favoritas y tu historial siguen aquí. Vuelve cuando quieras.',
    none: 'Puedes explorar, ver avances y registrar agua y ánimo gratis. La suscripción incluye el resto.',
  },
  manage: 'Gestionar en {{store}}',
  manageHint: 'Cancela la suscripción o cambia el método de pago',
  changeTerm: 'Cambiar la frecuencia de pago',
  included: 'Qué incluye la suscripción',
  seeOptions: 'Ver suscripciones',
};
