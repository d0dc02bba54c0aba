import type { goals as english } from '../en/goals';
import type { Translation } from '../translation';

export const goals: Translation<typeof english> = {
  personal: 'Objetivo personal',
  editor: {
    newTitle: 'Nuevo objetivo',
    editTitle: 'Editar objetivo',
    test: 'Prueba',
    fields: { level: 'Nivel', shuttle: 'Tramo', laps: 'Tramos', stages: 'Periodos' },
    range: 'De {{min}} a {{max}}',
    errors: {
      level: 'Escribe un nivel de {{min}} a {{max}}.',
      shuttle: 'Escribe un tramo de {{min}} a {{max}} para este nivel.',
      laps: 'Escribe un número entero de tramos, de {{min}} a {{max}}.',
      stages: 'Escribe periodos enteros o medios, de {{min}} a {{max}}.',
      dueDate: 'Elige hoy o una fecha posterior.',
    },
    belowSource: 'Está por debajo de la marca de la fuente',
    sourceFigure: '{{meaning}}: {{score}}.',
    date: 'Fecha de la prueba',
    datePicker: 'Elige la fecha de la prueba',
    noDate: 'Opcional. Tu plan llegará hasta ese día.',
    removeDate: 'Quitar la fecha',
    replaces: 'Pasará a ser tu objetivo activo. El actual se queda en Objetivos.',
    save: 'Guardar objetivo',
  },
  list: {
    title: 'Objetivos',
    active: 'Activo',
    earlier: 'Objetivos anteriores',
    activate: 'Activar',
    edit: 'Editar',
    requirement: 'Ver requisito',
    delete: 'Eliminar objetivo: {{title}}',
    deleteTitle: '¿Eliminar este objetivo?',
    deleteMessage: 'Tus sesiones se quedan en el historial.',
    emptyTitle: 'Aún no hay objetivos',
    emptyMessage: 'Elige el requisito de tu prueba o fija tu propia marca.',
  },
};
