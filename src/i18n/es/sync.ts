import type { sync as english } from '../en/sync';
import type { Translation } from '../translation';

export const sync: Translation<typeof english> = {
  title: 'Apple Watch',
  status: {
    unsupported: 'Necesita un iPhone',
    notPaired: 'Ningún reloj enlazado',
    notInstalled: 'Sin instalar en tu reloj',
    waiting: 'Esperando a tu reloj',
    synced: 'Última sincronización',
    failed: 'No se ha podido sincronizar',
  },
  detail: {
    unsupported: 'La app del reloj es para Apple Watch, que solo se enlaza con un iPhone.',
    notPaired: 'Con un Apple Watch puedes entrenar y hacer tests sin el teléfono.',
    notInstalled: 'Abre la app Watch en este iPhone e instala Turnline.',
    waiting: 'Abre Turnline en tu reloj, cerca de este iPhone.',
    failed:
      'No se ha perdido nada. Comprueba que este iPhone tiene espacio libre y vuelve a intentarlo.',
  },
  pendingChanges_one: 'Se enviará {{count}} cambio cuando tu reloj esté cerca.',
  pendingChanges_other: 'Se enviarán {{count}} cambios cuando tu reloj esté cerca.',
  syncNow: 'Sincronizar ahora',
  upToDate: 'Todo lo que ha enviado tu reloj está en este iPhone.',
  unreachable: 'Tu reloj está fuera de alcance o tiene Turnline cerrada.',
  partlySynced: 'Sincronizado, salvo los registros de abajo.',
  failedAgain: 'No ha funcionado. Turnline seguirá intentándolo.',
  newerRecords_one: '{{count}} registro necesita una actualización',
  newerRecords_other: '{{count}} registros necesitan una actualización',
  newerRecordsDetail:
    'Tu reloj tiene una versión más reciente de Turnline. Actualízala también en este iPhone. No se ha perdido nada.',
  invalidRecords_one: 'No se ha podido leer {{count}} registro',
  invalidRecords_other: 'No se han podido leer {{count}} registros',
  invalidRecordsDetail: 'Tu reloj conserva su copia. Si el aviso continúa, contacta con soporte.',
};
