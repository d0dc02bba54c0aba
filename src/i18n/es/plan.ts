import type { plan as english } from '../en/plan';
import type { Translation } from '../translation';

export const plan: Translation<typeof english> = {
  title: 'Tu plan',
  open: 'Abrir tu plan',
  link: 'Plan',
  week: 'Semana {{number}}',
  weekOf: 'Semana {{number}} de {{weekCount}}',
  finalWeek: 'Última semana',
  dateRange: '{{start}} – {{end}}',
  suggestedFor: 'Un plan sugerido para {{goal}}',
  dueDate: 'Prueba el {{date}}',
  thisWeek: 'Esta semana',
  futureWeeks: 'Próximas semanas',
  pastWeeks: 'Semanas anteriores',
  progress: '{{doneCount}} de {{workoutCount}} hechos',
  target: 'Meta sugerida: {{target}}',
  suggested: 'sugerida',
  sessionCount_one: '{{count}} sesión',
  sessionCount_other: '{{count}} sesiones',
  weekKind: { baseline: 'Semana inicial', taper: 'Semana suave', test: 'Semana de test' },
  workout: {
    easyRun: 'Carrera suave',
    intervals: 'Series',
    beepRhythm: 'Ritmo de pitidos',
    sixMinuteRun: '6 minutos a tope',
    formalTest: 'Test formal',
  },
  sixMinuteSummary: 'Lo más lejos que puedas, a ritmo constante',
  testSummary: 'En una pista marcada de {{shuttleM}} m',
  advice: {
    easyRun:
      'Ve tan despacio que puedas hablar con frases enteras y camina cuando lo necesites. El ritmo es solo orientativo.',
    intervals:
      'Calienta antes 10 minutos. Corre cada serie a ritmo constante y camina o trota entre ellas. Si no puedes mantener el ritmo, afloja o para antes.',
    beepRhythm:
      'Calienta antes 10 minutos. Llega a la línea con el pitido, no antes, y alterna el pie de giro. Es una práctica y no registra ningún resultado.',
    sixMinuteRun:
      'Calienta antes 10 minutos. En una ruta llana y despejada, corre seis minutos sin pausa al ritmo constante más fuerte que aguantes. El ritmo de la pantalla es solo orientativo. Para si te encuentras mal.',
    formalTest:
      'Hazlo tras un día sin entrenar fuerte. Es una medición directa, y las semanas siguientes se ajustan a tu resultado.',
  },
  recovery: '{{duration}} de recuperación entre series',
  done: 'Hecho',
  extraSession: 'Extra',
  startNamed: 'Empezar: {{workout}}',
  start: 'Empezar',
  startNext: 'Empezar el siguiente',
  savePractice: 'Guardar como práctica',
  practiceSaved: 'Guardado en tus prácticas',
  practiceName: '{{workout}}, semana {{number}}',
  warmUp: 'Calienta antes 10 minutos.',
  trainedToday: 'Hoy ya has entrenado. Esto puede esperar a otro día.',
  shortOfGoal: 'Este plan no llega a tu objetivo. Ábrelo para ver hasta dónde llega.',
  weekDone: {
    title: 'Semana completada',
    message: 'Descansa. La siguiente empieza el {{date}}.',
  },
  finalWeekDone: { title: 'Solo queda descansar', message: 'Guarda fuerzas para la prueba.' },
  repeated: 'Esta semana mantiene la misma meta, para que sigas donde lo dejaste.',
  outlook: {
    needsBaseline: {
      title: 'Primero, tu punto de partida',
      test: 'Esta semana suave termina con un test formal. Las siguientes se ajustan a tu resultado.',
      run: 'Esta semana suave termina con 6 minutos a tope. Las siguientes se ajustan a esa carrera.',
    },
    building: {
      title: 'Avanzando hacia {{goal}}',
      message: 'Las metas suben como mucho medio nivel por semana, y la última es más suave.',
    },
    maintaining: {
      title: 'Mantén tu nivel',
      test: 'En tu test llegaste al menos a {{goal}}, así que estas semanas mantienen esa forma.',
      similarTest:
        'Estas semanas mantienen la forma de tu último test. El audio de tu organizador puede ser distinto, así que ese test no demuestra {{goal}} en el suyo.',
      run: 'Tus carreras sitúan los entrenamientos al nivel de tu objetivo, y ahí se quedan. Solo un test de ida y vuelta puede mostrar tu nivel.',
    },
    outOfReach: {
      title: 'Este plan sube hasta {{finalTarget}}',
      message_one:
        'Para {{goal}} haría falta alrededor de {{count}} semana más. El plan no sube más deprisa, porque podrías lesionarte. Cada semana suma, y una fecha posterior te daría más margen.',
      message_other:
        'Para {{goal}} harían falta unas {{count}} semanas más. El plan no sube más deprisa, porque podrías lesionarte. Cada semana suma, y una fecha posterior te daría más margen.',
    },
    beyondPlan: {
      title: 'Este plan sube hasta {{finalTarget}}',
      message: 'Después, un nuevo plan de ocho semanas sigue hacia {{goal}}.',
    },
  },
  phase: {
    finalWeek: {
      title: 'Tu prueba es en {{dayCount}} días',
      message: 'Ganar forma lleva más tiempo, así que entrena suave y llega con energía.',
      belowGoal:
        'Estos entrenamientos se basan en {{finalTarget}}, por debajo de tu objetivo de {{goal}}. No es un pronóstico: ese día, llega tan lejos como puedas.',
    },
    restDays: {
      title: 'Desde hoy, nada fuerte',
      message: 'Descansa o haz una carrera suave. Duerme bien, y come y bebe como siempre.',
    },
    testDay: {
      title: 'Hoy es la prueba',
      message: 'Hoy no se entrena. Calienta bien y empieza con calma. Mucha suerte.',
    },
    datePassed: {
      title: 'La fecha de tu prueba ha pasado',
      message: 'Tu historial sigue aquí. Pon otra fecha, o quítala, para tener un plan nuevo.',
    },
  },
  changeDate: 'Cambiar la fecha',
  addDate: 'Añadir la fecha de la prueba',
  chart: {
    title: 'Metas sugeridas por semana',
    label: 'Metas sugeridas por semana, de {{first}} a {{last}}. Tu objetivo es {{goal}}.',
    goal: 'Objetivo {{goal}}',
  },
  baseline: {
    title: { test: 'Según tu test', run: 'Según tu carrera' },
    test: 'Test directo: {{score}}',
    run: 'Seis minutos a {{pace}}',
    runNote:
      'Son tus mejores seis minutos recientes, teniendo en cuenta los giros. No es el resultado de un test, y una carrera suave subestima tu nivel.',
    shortLane: 'En una pista de 15 m hay más giros, y cuestan más de lo calculado aquí.',
    belowLevel1: 'Es más lento que el nivel 1, así que el plan empieza suave y caminando a ratos.',
    interrupted: 'Tu último test se interrumpió, así que el plan no lo usa.',
    tooOld: 'Tu último test tiene más de 12 semanas, así que el plan no lo usa.',
  },
  laterWeeks_one: 'Después queda {{count}} semana más. Aparecerá aquí cuando se acerque.',
  laterWeeks_other: 'Después quedan {{count}} semanas más. Aparecerán aquí según se acerquen.',
  disclaimer:
    'Este plan es una sugerencia. Sus metas no son resultados, estimaciones ni promesas. Calienta antes de los entrenamientos fuertes, deja un día entre ellos y para si notas dolor o malestar.',
  noGoal: {
    title: 'Aún no tienes objetivo',
    message: 'Fija un objetivo y aquí aparecerá un plan semana a semana.',
  },
};
