import type { sync as english } from '@/locales/en/sync';

export const sync: typeof english = {
  offline: 'Estás sin conexión.',
  offlineHint: 'Sincronizaremos cuando la recuperes.',
  unreachable: 'No podemos conectar con Ritma.',
  unreachableHint: 'Seguiremos intentándolo.',
  storageFull: 'No queda espacio en este dispositivo.',
  storageFullHint: 'Libera un poco para conservar los cambios que hagas sin conexión.',
  restored: 'Hemos vuelto a cargar tus datos.',
  restoredHint:
    'La copia de este dispositivo estaba dañada y pueden faltar cambios recientes hechos sin conexión.',
};
