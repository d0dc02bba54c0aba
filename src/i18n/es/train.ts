import type { train as english } from '../en/train';
import type { Translation } from '../translation';

export const train: Translation<typeof english> = {
  goal: {
    label: 'Tu objetivo',
    daysToGo_one: 'Falta {{count}} día',
    daysToGo_other: 'Faltan {{count}} días',
    dueToday: 'Día de la prueba',
    duePassed: 'Fecha pasada',
    lastTest: 'Último test {{score}}',
    shuttlesToGo_one: 'Falta {{count}} tramo',
    shuttlesToGo_other: 'Faltan {{count}} tramos',
    reached: 'Marca alcanzada en ese test',
    noTest: 'Aún sin test completo',
    practiceOnly: 'Protocolo GENERAL, para practicar',
  },
  noGoal: {
    title: '¿Para qué prueba entrenas?',
    message: 'Fija un objetivo y tendrás un plan y unos ritmos a la medida de tu prueba.',
  },
  profileChanged: {
    title: 'Este requisito ha cambiado',
    message: 'La biblioteca indica ahora {{score}}. Confírmalo con tu organizador.',
    action: 'Actualizar mi objetivo',
  },
  outdatedSource: {
    title: 'Este requisito está desfasado',
    message: 'Lo ha sustituido otro más reciente. Confírmalo con tu organizador.',
  },
  actions: {
    run: 'Tu ruta habitual',
    beepRhythm: 'Practica los tiempos',
    formalTest: 'Pista marcada de {{shuttleM}} m',
    formalTestUnavailable: 'Requiere protocolo EXACTO',
    calibrate: 'Calibrar',
    calibrateHint: 'Tu cadencia',
  },
  formalTestReason: {
    title: 'Sin test formal para este objetivo',
    message:
      'Su protocolo es GENERAL: la grabación de tu organizador puede ser distinta de la nuestra y un resultado podría engañarte. Puedes hacerlo con el test estándar de 20 m.',
    action: 'Fijar un objetivo personal en ese test',
  },
  practices: {
    title: 'Prácticas',
    new: 'Nueva',
    start: 'Empezar {{name}}',
    edit: 'Editar {{name}}',
    emptyTitle: 'Crea tu primera práctica',
    emptyMessage: 'Carrera continua, series o pitidos en un nivel',
  },
};
