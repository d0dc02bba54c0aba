import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  groups: { general: 'General', sound: 'Sonido', haptics: 'Vibración', more: 'Datos y ayuda' },
  units: {
    title: 'Unidades',
    metric: 'Métricas',
    imperial: 'Imperiales',
    hint: 'Por ejemplo, {{distance}} a {{pace}}. La pista siempre se mide en metros.',
  },
  language: { title: 'Idioma', system: 'Automático' },
  sound: {
    beeps: 'Pitidos al practicar',
    beepsHint: 'Un test formal suena siempre',
    spokenLevels: 'Niveles por voz',
    spokenLevelsHint: 'Una voz anuncia cada nivel',
    volume: 'Volumen',
    volumeHint: 'También se aplica el volumen multimedia del teléfono.',
    percent: '{{value}} %',
    play: 'Probar un pitido',
    failedTitle: 'El pitido no ha sonado',
    failedMessage: 'Si hay una llamada en curso, termínala y vuelve a intentarlo.',
  },
  haptics: { title: 'Intensidad', light: 'Suave', medium: 'Media', strong: 'Fuerte' },
  links: {
    data: 'Exportar, restaurar o eliminar',
    support: 'Dudas, errores e ideas',
    about: 'Privacidad y versión',
  },
  support: {
    title: 'Soporte',
    topic: 'Tema',
    categories: {
      question: { label: 'Pregunta', hint: 'Pregunta por una marca, una sesión o una cifra.' },
      bug: { label: 'Error', hint: 'Cuenta qué hiciste, qué pasó y qué esperabas.' },
      suggestion: { label: 'Sugerencia', hint: 'Cuenta qué te ayudaría a prepararte.' },
      profileRequest: {
        label: 'Solicitud de perfil',
        hint: 'Indica la organización, el puesto y el país, con un enlace si lo tienes.',
      },
    },
    message: 'Tu mensaje',
    errors: {
      required: 'Escribe primero tu mensaje.',
      tooLong: 'Acorta tu mensaje a {{maxLength}} caracteres o menos.',
    },
    includeDetails: 'Incluir datos de la app',
    includeDetailsHint: 'Versiones, idioma y unidades',
    preview: 'Todo lo que se envía',
    recipient: 'Para',
    subjectLabel: 'Asunto',
    subject: 'Turnline: {{category}}',
    emptyPreview: 'Tu mensaje aparecerá aquí.',
    details: 'Turnline {{appVersion}} · Biblioteca {{libraryVersion}}',
    privacy:
      'No se adjuntan sesiones, rutas ni objetivos. Vemos la dirección desde la que escribes.',
  },
  data: {
    title: 'Tus datos',
    stored: 'En este teléfono',
    counts: {
      sessions_one: 'sesión',
      sessions_other: 'sesiones',
      goals_one: 'objetivo',
      goals_other: 'objetivos',
      practices_one: 'práctica',
      practices_other: 'prácticas',
    },
    export: {
      title: 'Exportar una copia',
      message:
        'Un archivo con tus sesiones, objetivos, prácticas y calibraciones. Incluye las rutas que has corrido, así que compártelo con cuidado.',
      action: 'Exportar',
      empty: 'Aún no hay nada que exportar. Fija un objetivo o guarda una sesión.',
      done: {
        title: 'Abierta en el menú de compartir',
        message: 'Solo tienes una copia si has guardado o enviado el archivo desde allí.',
      },
      tooLargeToRestore: {
        title: 'Demasiado grande para restaurar',
        message:
          'El archivo está completo, pero Turnline restaura hasta {{maxSizeMb}} MB. Guárdalo, elimina carreras antiguas y exporta de nuevo.',
      },
      failed: {
        title: 'No se ha creado la copia',
        message: 'Puede que no quede espacio en el teléfono. Libera espacio y vuelve a intentarlo.',
      },
    },
    pick: {
      title: 'Restaurar una copia',
      message: 'Trae tu historial a este teléfono. Verás lo que añade antes de que cambie nada.',
      action: 'Elegir un archivo',
      failed: {
        title: 'No se ha podido leer el archivo',
        message: 'No ha cambiado nada. Guarda el archivo en este teléfono y vuelve a elegirlo.',
      },
    },
    restore: {
      title: '¿Restaurar esta copia?',
      upToDateTitle: 'Nada nuevo que restaurar',
      upToDateMessage: 'Todo lo de esta copia ya está en este teléfono o se eliminó aquí.',
      exported: 'Exportada el {{date}}, {{time}}',
      kinds: {
        formalTest_one: 'test directo',
        formalTest_other: 'tests directos',
        run_one: 'carrera',
        run_other: 'carreras',
        beepRhythm_one: 'sesión de pitidos',
        beepRhythm_other: 'sesiones de pitidos',
        goal_one: 'objetivo',
        goal_other: 'objetivos',
        practice_one: 'práctica',
        practice_other: 'prácticas',
        calibration_one: 'calibración',
        calibration_other: 'calibraciones',
      },
      newCount: 'Añade {{value}}',
      noneNew: 'Nada nuevo',
      deletions_one: 'Se eliminará {{count}} sesión de aquí',
      deletions_other: 'Se eliminarán {{count}} sesiones de aquí',
      deletionsMessage: 'La copia recoge eliminaciones que aún no han llegado a este teléfono.',
      rules:
        'La copia se suma a lo que ya tienes. Tu objetivo activo y tus ajustes se mantienen, y las sesiones que eliminaste aquí no vuelven.',
      action: 'Restaurar',
      done: { title: 'Copia restaurada', message: 'Tu historial está en Análisis.' },
      failed: {
        title: 'No se ha restaurado la copia',
        message:
          'No ha cambiado nada. Puede que no quede espacio: libera un poco y vuelve a intentarlo.',
      },
    },
    deleteAll: {
      title: 'Eliminarlo todo',
      message:
        'Borra todas las sesiones, rutas, objetivos, prácticas, calibraciones y ajustes de este teléfono.',
      action: 'Eliminar todos los datos',
      confirmTitle: '¿Eliminar todos tus datos?',
      confirmMessage:
        'Tu historial, rutas, objetivos y ajustes se borrarán de este teléfono. No se puede deshacer.\n\nSe conservan las copias exportadas y los entrenos en Salud de Apple. El reloj conserva su propio historial, y las sesiones que aún no haya enviado llegarán igualmente: elimínalas en el reloj.',
      confirm: 'Eliminar todo',
      done: { title: 'Datos eliminados', message: 'Turnline vuelve a estar como al principio.' },
      failed: {
        title: 'No se ha eliminado todo',
        message: 'Puede que no quede espacio en el teléfono. Libera espacio y vuelve a intentarlo.',
      },
    },
    refusal: {
      title: 'Este archivo no se puede restaurar',
      unchanged: 'No ha cambiado nada.',
      causes: {
        tooLarge: 'Ocupa más de {{maxSizeMb}} MB, el máximo que Turnline puede restaurar.',
        empty: 'Está vacío. Vuelve a pasar la copia a este teléfono.',
        foreign: 'No es una copia de Turnline. Elige el archivo que empieza por «turnline-backup».',
        encoding: 'Se guardó con otra codificación. Usa el original o guárdalo como UTF-8.',
        damaged: 'Está dañado o incompleto. Vuelve a pasarlo a este teléfono o exporta otra copia.',
        newer:
          'Es de una versión más reciente de Turnline. Actualiza la app y vuelve a intentarlo.',
        invalidValue: '{{record}} tiene un valor ausente o imposible.',
        unknownProtocol:
          '{{record}} usa un test que esta versión no tiene. Actualiza la app y vuelve a intentarlo.',
        scoreNotInProtocol: '{{record}} tiene un nivel o un tramo que no existe en su test.',
        speedBelowFirstLevel: '{{record}} tiene un ritmo de pitidos por debajo del nivel 1.',
        notExactProtocol: '{{record}} trata un test GENERAL como EXACTO.',
        contradictoryEligibility:
          '{{record}} tiene medidas que contradicen si cuenta o no para las estimaciones.',
        impossibleDistance: '{{record}} tiene una distancia imposible.',
        duplicateId: 'Contiene el mismo registro dos veces.',
        severalActiveGoals: 'Tiene más de un objetivo activo.',
      },
      records: {
        goals: 'El objetivo {{position}} del archivo',
        practices: 'La práctica {{position}} del archivo',
        calibrations: 'La calibración {{position}} del archivo',
        sessions: 'La sesión {{position}} del archivo',
        tombstones: 'La sesión eliminada {{position}} del archivo',
      },
    },
  },
  about: {
    title: 'Acerca de',
    tagline: 'Prepara tu course navette',
    appVersion: 'versión',
    libraryVersion: 'biblioteca',
    profileCount: 'perfiles',
    noGuarantee: {
      title: 'No garantiza el aprobado',
      message:
        'Turnline es una herramienta de preparación, sin relación con ningún organizador. Los requisitos cambian, y una estimación no es el resultado de un test. Confírmalos con tu organizador.',
    },
    privacy: 'Privacidad',
    statements: {
      collection: {
        title: 'No recogemos nada',
        message: 'No hay cuenta, servidor, publicidad ni analítica.',
      },
      storage: {
        title: 'Se queda contigo',
        message:
          'Tus entrenamientos se guardan en tu teléfono y tu reloj. Tú decides si los exportas, y Soporte solo recibe el correo que envías.',
      },
      sensors: {
        title: 'Ubicación y movimiento',
        message:
          'La ubicación solo se usa para preparar y registrar una carrera, y los pasos solo se cuentan mientras calibras.',
      },
      health: {
        title: 'Salud de Apple',
        message:
          'Si lo permites, el reloj lee la distancia que corres y guarda cada sesión como entreno en Salud. Esos entrenos se eliminan en la app Salud.',
      },
      backups: {
        title: 'Copias de tu teléfono',
        message:
          'Una copia de tu teléfono en iCloud, en Google o en un ordenador puede incluir los datos de Turnline, con tus rutas. Lo decides en los ajustes del teléfono.',
      },
    },
  },
  licences: {
    title: 'Licencias',
    link: 'Código abierto y tipografías',
    introduction: 'Turnline usa estas tipografías y estos paquetes de código abierto.',
    fonts: 'Tipografías',
    packages: 'Software',
  },
};
