import type { analysis as english } from '../en/analysis';
import type { Translation } from '../translation';

export const analysis: Translation<typeof english> = {
  startTraining: 'Empezar a entrenar',
  filter: {
    all: 'Todo',
    formalTest: 'Tests',
    run: 'Carreras',
    beepRhythm: 'Pitidos',
    estimate: 'Estimaciones',
  },
  kinds: {
    formalTest: { title: 'Tests directos', meaning: 'Tu nivel, medido en una pista marcada' },
    run: { title: 'Carreras', meaning: 'Tu ritmo en una ruta normal' },
    beepRhythm: { title: 'Ritmo de pitidos', meaning: 'Práctica con los tiempos' },
    estimate: { title: 'Estimaciones', meaning: 'Una orientación a partir de tus carreras' },
  },
  empty: {
    all: {
      title: 'Aún no hay sesiones',
      message: 'Aquí verás tus carreras y tus tests, cada uno con lo que demuestra.',
    },
    formalTest: {
      title: 'Aún no hay tests directos',
      message: 'Un test formal en una pista marcada es la única forma de medir tu nivel.',
    },
    run: {
      title: 'Aún no hay carreras',
      message: 'Registra una carrera en tu ruta habitual para ver tu ritmo y tu distancia semanal.',
    },
    beepRhythm: {
      title: 'Aún no hay prácticas con pitidos',
      message: 'Practica con los pitidos para aprender los tiempos de cada nivel.',
    },
  },
  week: { current: 'Esta semana', previous: 'Semana pasada', other: 'Semana del {{date}}' },
  meaning: {
    formalTest: 'Medido en una pista de {{shuttleM}} m',
    run: 'Muestra tu ritmo',
    poorGpsRun: 'Distancia aproximada, GPS deficiente',
    timeOnlyRun: 'Solo tiempo, sin GPS',
    eligibleRun: 'Mejores 6 minutos, base de las estimaciones',
    beepRhythm: 'Práctica, no un resultado',
  },
  rhythmNote:
    'El ritmo de pitidos entrena los tiempos. No mide nada, así que nunca cambia un nivel ni una estimación.',
  range: {
    showOlder: 'Mostrar sesiones anteriores',
    showRecent: 'Mostrar solo las recientes',
    truncated: 'Tus sesiones más antiguas solo están en la lista.',
  },
  levelRange: {
    levelShuttle: 'nivel {{level}}',
    laps: '{{first}}–{{last}} tramos',
    stages: '{{first}}–{{last}} periodos',
  },
  level: {
    title: {
      levelShuttle: 'Evolución del nivel',
      laps: 'Evolución en tramos',
      stages: 'Evolución en periodos',
    },
    legend: {
      test: 'Test',
      estimate: 'Estimación con giros',
      interrupted: 'Interrumpido',
      otherTest: 'Otro test',
    },
    goal: 'Objetivo {{target}}',
    empty: 'Aquí aparecerán tus tests directos y tus estimaciones.',
    oneTest: 'Último test: {{score}}, el {{date}}.',
    testsUp_one: 'Último test: {{score}}, {{count}} tramo más que el {{date}}.',
    testsUp_other: 'Último test: {{score}}, {{count}} tramos más que el {{date}}.',
    testsDown_one: 'Último test: {{score}}, {{count}} tramo menos que el {{date}}.',
    testsDown_other: 'Último test: {{score}}, {{count}} tramos menos que el {{date}}.',
    testsEqual: 'Último test: {{score}}, igual que el {{date}}.',
    estimatesSteady: 'Contando los giros, tu estimación tras la última carrera fue de {{last}}.',
    estimatesChanged: 'Contando los giros, tu estimación ha pasado de {{first}} a {{last}}.',
    otherTests: 'Los cuadrados son otros tests, cuyos niveles no son comparables: {{names}}.',
    generalGoal: 'El audio de tu organizador puede ser distinto del test que hiciste.',
    noGoalLine: 'Tu objetivo no se dibuja porque su test puede usar otras velocidades.',
  },
  distance: {
    title: 'Distancia semanal',
    week: 'Semana del {{date}}: {{distance}}',
    empty:
      'Sin distancia en las últimas {{weekCount}} semanas. Aquí aparecerán las carreras con GPS.',
  },
  pace: {
    title: 'Mejor ritmo en 6 minutos',
    best: 'Mejor en 28 días',
    readiness: 'Ritmo de preparación',
    illustrative: 'Ritmo orientativo',
    illustrativeNote: 'Ese ritmo procede de un test parecido, así que es solo orientativo.',
    meaning: 'Seis minutos a este ritmo apuntan al nivel de tu objetivo, {{target}}.',
    slower: 'Vas {{gap}} más despacio que el ritmo que apunta al nivel de tu objetivo, {{target}}.',
    faster:
      'Vas {{gap}} más deprisa que el ritmo que apunta al nivel de tu objetivo, {{target}}. Solo un test real puede confirmarlo.',
    justSlower:
      'Te falta menos de un segundo para el ritmo que apunta al nivel de tu objetivo, {{target}}.',
    equal:
      'Igualas el ritmo que apunta al nivel de tu objetivo, {{target}}. Solo un test real puede confirmarlo.',
    noGoal: 'Fija un objetivo para comparar tus carreras con su ritmo de preparación.',
    chartLabel_one: 'Mejor ritmo en 6 minutos de tu única carrera: {{last}}',
    chartLabel_other: 'Mejor ritmo en 6 minutos de {{count}} carreras, de {{first}} a {{last}}',
  },
  estimate: {
    badge: 'Estimación, no un resultado',
    confidence: { low: 'Confianza baja', medium: 'Confianza media' },
    outdated: 'Desfasada',
    headline: {
      levelShuttle: 'En torno al {{level}}',
      laps: 'Unos {{level}}',
      stages: 'Unos {{level}}',
    },
    lowerLevel: 'Con los giros puede quedarse en {{level}}.',
    belowGoal_one: 'Queda {{count}} nivel por debajo de tu objetivo de {{target}}.',
    belowGoal_other: 'Queda {{count}} niveles por debajo de tu objetivo de {{target}}.',
    atGoal: 'Queda cerca de tu objetivo de {{target}}: en un test podrías llegar o no.',
    aboveGoal: 'Queda por encima de tu objetivo de {{target}}, pero no es una garantía.',
    basis_one: 'A partir de {{count}} carrera; tus mejores 6 minutos fueron a {{pace}}.',
    basis_other: 'A partir de {{count}} carreras; tus mejores 6 minutos fueron a {{pace}}.',
    outdatedBasis:
      'A partir de tu carrera del {{date}}, a {{pace}}. Han pasado más de 28 días, así que registra otra.',
    caveat: 'Una carrera suave subestima tu nivel. Solo un test real muestra dónde estás.',
    shortLaneCaveat: 'En una pista de {{shuttleM}} m hay más giros, que restan todavía más.',
    runs_one: 'La carrera en que se basa',
    runs_other: 'Las {{count}} carreras en que se basa',
    bestRun: 'Mejor',
    recordRun: 'Registrar una carrera',
    noGoal: {
      title: 'Primero fija un objetivo',
      message: 'Cada test tiene sus velocidades, así que la estimación necesita saber cuál harás.',
    },
    noProtocol: {
      title: 'Sin estimación de nivel para este objetivo',
      message:
        'No se conocen las velocidades del test de tu organizador, así que dar un nivel sería adivinar. Guíate por tu ritmo.',
    },
    noEligibleRun: {
      title: 'Aún no hay estimación',
      message: 'Corre al menos 6 minutos sin pausas, al aire libre y con buen GPS.',
    },
    belowFirstLevel: {
      title: 'Aún no llegas al ritmo del nivel 1',
      message: '{{basis}} El nivel 1 empieza a {{pace}}: progresa hasta aguantar 6 minutos así.',
    },
  },
  method: {
    title: 'Cómo se estima',
    notice: {
      title: 'No garantiza el aprobado',
      message:
        'Una estimación es una orientación a partir de tus carreras, nunca el resultado de un test. Haz un test real en una pista marcada con tiempo de sobra.',
    },
    stepsTitle: 'El método',
    steps: {
      runs: {
        title: 'Tus mejores 6 minutos',
        text: 'Una carrera cuenta si tiene buen GPS y 6 minutos sin pausas, recuperaciones ni cortes de señal. Se usan los 6 minutos más rápidos de los últimos 28 días o, si no hay, tu última carrera que cuente.',
      },
      level: {
        title: 'El nivel que corresponde',
        text: 'La estimación es el nivel más alto del test de tu objetivo que no supera la velocidad de esos 6 minutos. En el test estándar de 20 m, {{pace}} corresponde al nivel {{level}}.',
      },
      turns: {
        title: 'Un margen por los giros',
        text: 'Quien corre más rápido pierde más en los giros, así que {{pace}} puede ser más bien un nivel {{lowerLevel}}. El gráfico, el ritmo de preparación y toda comparación con tu objetivo usan este nivel más bajo.',
      },
      confidence: {
        title: 'Confianza',
        text: 'Baja con una o dos carreras, y media con tres o más en 28 días. Nunca es alta.',
      },
    },
    limitsTitle: 'Sus límites',
    limits: {
      effort: {
        title: 'No ve tu esfuerzo',
        text: 'Una carrera suave subestima tu nivel. Para una estimación más justa, calienta y corre 6 minutos fuertes y constantes.',
      },
      turning: {
        title: 'No ve cómo giras',
        text: 'La técnica, el calzado y el suelo influyen. Una pista de 15 m tiene más giros, que restan más que el margen.',
      },
      gps: {
        title: 'La ruta cambia tu ritmo',
        text: 'Una bajada, el viento a favor o un error del GPS te favorecen. Usa una ruta llana y a cielo abierto.',
      },
      separate: {
        title: 'Los tests y la práctica van aparte',
        text: 'Los tests directos y el ritmo de pitidos nunca cambian una estimación. Si un test reciente la contradice, fíate del test.',
      },
    },
    source:
      'El margen por los giros procede de un único estudio pequeño: Berthoin y otros, 1994, con 17 estudiantes en una pista de 20 m.',
  },
};
