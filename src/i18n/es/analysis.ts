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
    run: 'Muestra tu ritmo de carrera',
    poorGpsRun: 'Distancia aproximada, GPS débil',
    timeOnlyRun: 'Solo tiempo, sin GPS',
    eligibleRun: 'Mejores 6 minutos, base de las estimaciones',
    beepRhythm: 'Práctica, no un resultado',
  },
};
