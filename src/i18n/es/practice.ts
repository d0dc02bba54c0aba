import type { practice as english } from '../en/practice';
import type { Translation } from '../translation';

export const practice: Translation<typeof english> = {
  newTitle: 'Nueva práctica',
  editTitle: 'Editar práctica',
  name: 'Nombre',
  source: 'De {{title}}, {{score}}',
  defaultName: {
    steady: 'Ritmo del objetivo',
    intervals: 'Series de nivel {{level}}',
    beepRhythm: 'Pitidos de nivel {{level}}',
  },
  mode: 'Modo',
  speed: 'Velocidad',
  work: 'Trabajo',
  recovery: 'Recuperación',
  repeats: 'Series',
  seconds: 'segundos',
  errors: {
    nameMissing: 'Escribe un nombre.',
    nameTooLong: 'Usa como máximo {{max}} caracteres.',
    speed: 'Escribe una velocidad de {{min}} a {{max}} {{unit}}.',
    speedBelowLevelOne: 'Los pitidos empiezan en el nivel 1. Escribe {{min}} {{unit}} o más.',
    duration: 'Escribe segundos enteros, de {{min}} a {{max}}.',
    repeats: 'Escribe un número entero de {{min}} a {{max}}.',
  },
  preview: {
    title: 'Tu sesión',
    invalid: 'Corrige los campos de arriba para ver tu sesión.',
    steady: 'Un sonido marca el final y el registro sigue hasta que pares.',
    intervals: 'Recuperaciones de {{recovery}}, salvo tras la última serie.',
    beepRhythm_one: '{{count}} tramo de {{shuttleM}} m por serie, con protocolo {{exactness}}.',
    beepRhythm_other: '{{count}} tramos de {{shuttleM}} m por serie, con protocolo {{exactness}}.',
  },
  save: 'Guardar práctica',
  delete: 'Eliminar práctica',
  deleteTitle: '¿Eliminar esta práctica?',
  deleteMessage: 'Las sesiones que hiciste con ella se quedan en tu historial.',
};
