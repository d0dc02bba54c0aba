import type { common as english } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof english> = {
  cancel: 'Cancelar',
  close: 'Cerrar',
  delete: 'Eliminar',
  done: 'Hecho',
  retry: 'Reintentar',
  loading: 'Cargando',
  today: 'Hoy',
  yesterday: 'Ayer',
  increase: 'Aumentar {{label}}',
  decrease: 'Reducir {{label}}',
  needsConnection: 'Necesita conexión.',
  tabs: { targets: 'Marcas', train: 'Entrenar', analysis: 'Análisis', settings: 'Ajustes' },
  device: { phone: 'Teléfono', watch: 'Reloj' },
  units: {
    metric: { distance: 'km', pace: 'min/km', speed: 'km/h' },
    imperial: { distance: 'mi', pace: 'min/mi', speed: 'mph' },
    metres: 'metros',
    time: 'tiempo',
  },
  notation: {
    levelShuttle: 'nivel',
    laps_one: 'tramo',
    laps_other: 'tramos',
    stages_one: 'periodo',
    stages_other: 'periodos',
  },
  level: 'Nivel {{level}}',
  levelShuttle: 'Nivel {{level}}, tramo {{shuttle}}',
  shuttleCount_one: '{{count}} tramo',
  shuttleCount_other: '{{count}} tramos',
  lane: 'Pista de {{shuttleM}} m',
  protocols: {
    'msft-20m-8-0': 'Test de pitidos de 20 m',
    'msft-20m-8-5': 'Test de pitidos de 20 m (inicio a 8,5 km/h)',
    'pacer-20m': 'PACER de 20 m',
    'pacer-15m': 'PACER de 15 m',
    'uk-police-15m': 'Test de 15 m de la policía británica',
    'leger-20m-minute': 'Course Navette de 20 m (periodos de un minuto)',
  },
  exactness: { EXACT: 'EXACTO', GENERAL: 'GENERAL' },
  targetMeaning: {
    minimumPass: 'Mínimo para aprobar',
    componentMinimum: 'Marca mínima que puntúa',
    scoreMark: 'Marca del baremo',
    topScore: 'Puntuación máxima',
    recommended: 'Nivel recomendado',
    healthBenchmark: 'Referencia de salud',
    personal: 'Tu propia marca',
  },
  activity: { run: 'Correr', beepRhythm: 'Ritmo de pitidos', formalTest: 'Test formal' },
  evidence: {
    formalTest: 'Test directo',
    run: 'Carrera',
    beepRhythm: 'Ritmo de pitidos',
    estimate: 'Estimación',
  },
  mode: { open: 'Libre', steady: 'Continua', intervals: 'Series', beepRhythm: 'Pitidos' },
  workout: {
    open: 'Sin ritmo objetivo',
    steady: '{{duration}} seguidos a {{pace}}',
    intervals: '{{repeats}} × {{duration}} a {{pace}}',
    beepRhythm: '{{repeats}} × {{duration}} en el nivel {{level}}',
    rising: 'Progresivo desde el nivel {{level}}',
  },
  loadFailed: { title: 'No se ha podido cargar', message: 'Tus datos siguen en este teléfono.' },
  saveFailed: {
    title: 'No se ha guardado',
    message:
      'Puede que no quede espacio en el teléfono. No ha cambiado nada. Libera espacio y vuelve a intentarlo.',
  },
  checkpointFailed: {
    title: 'El progreso no se está guardando',
    message: 'Puede que no quede espacio. Mantén Turnline abierta hasta terminar.',
  },
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Se perderá lo que has escrito aquí.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
  mail: {
    open: 'Abrir en el correo',
    composed: {
      title: 'Pasado a tu app de correo',
      message: 'Solo saldrá hacia {{recipient}} si lo envías desde allí.',
    },
    copied: {
      title: 'Copiado al portapapeles',
      message:
        'No hay ninguna app de correo configurada. Pega el texto en un mensaje a {{recipient}}.',
    },
    offline: {
      title: 'Necesita conexión.',
      message: 'Tu texto sigue aquí. Vuelve a intentarlo cuando tengas conexión.',
    },
    failed: {
      title: 'La app de correo no se ha abierto',
      message: 'Vuelve a intentarlo o escribe a {{recipient}}.',
    },
  },
  failure: {
    storage: {
      title: 'No se han podido abrir tus datos',
      message: 'No se ha borrado nada. Comprueba que queda espacio y vuelve a intentarlo.',
    },
    newerData: {
      title: 'Actualiza Turnline para continuar',
      message: 'Tus datos se guardaron con una versión más reciente. No se ha borrado nada.',
    },
    render: {
      title: 'Algo ha fallado',
      message: 'Tus datos están a salvo y, si hay una sesión en curso, se sigue registrando.',
    },
    support: 'Contactar con soporte',
    mailSubject: 'Turnline: {{title}}',
    mailBody: 'Qué estaba haciendo:',
  },
  summary: {
    interrupted: 'Interrumpida',
    delete: 'Eliminar sesión',
    deleteTitle: '¿Eliminar esta sesión?',
    deleteMessage: 'Se borrarán sus medidas y su ruta, si la tiene. No se puede deshacer.',
    missingTitle: 'Esta sesión se ha eliminado',
    missingMessage: 'Ya no está en tu historial.',
  },
  sessionEnd: {
    title: {
      run: 'Tu carrera se ha interrumpido',
      beepRhythm: 'Tu práctica se ha interrumpido',
      formalTest: 'Tu test se ha interrumpido',
    },
    message: 'Esto es lo que se registró. El tiempo desde la interrupción no cuenta.',
    testMessage:
      'Los pitidos se detuvieron, así que el test no puede seguir. Guárdalo en el último tramo antes de la interrupción o continúa como práctica, que no registra ningún resultado.',
    resume: 'Reanudar',
    resumeAsPractice: 'Seguir como práctica',
    savePartial: 'Guardar parcial',
    discard: 'Descartar sesión',
    discardTitle: '¿Descartar esta sesión?',
    discardMessage: 'Se borrará lo registrado.',
    resumeFailedTitle: 'No se ha podido reanudar la sesión',
    resumeFailedMessage: 'Vuelve a intentarlo o guarda lo registrado.',
    saving: 'Guardando',
    saveFailedTitle: 'Aún no se ha guardado',
    saveFailedMessage:
      'Puede que no quede espacio en el teléfono. Tu sesión sigue aquí: libera espacio y reinténtalo.',
    emptyTitle: 'Nada que guardar',
    emptyMessage: 'Has parado antes de completar un tramo, así que no se ha registrado nada.',
  },
};
