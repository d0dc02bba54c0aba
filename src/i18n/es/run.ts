import type { run as english } from '../en/run';
import type { Translation } from '../translation';

export const run: Translation<typeof english> = {
  notification: {
    title: 'Turnline está usando el GPS',
    body: 'Tu distancia y tu ritmo se quedan en este teléfono.',
  },
  gps: {
    checking: {
      badge: 'GPS',
      title: 'Comprobando la ubicación',
      message: 'Solo es un momento.',
    },
    undetermined: {
      badge: 'Solo tiempo',
      title: 'Mide tu carrera con GPS',
      message:
        'Turnline necesita tu ubicación para la distancia y el ritmo, también con la pantalla bloqueada. Elige ubicación exacta, mientras se usa la app. Nunca recibimos tu ruta.',
    },
    denied: {
      badge: 'Solo tiempo',
      title: 'Sin permiso de ubicación',
      message:
        'Tu carrera solo registra el tiempo y no es válida para estimaciones. Para ver distancia y ritmo, permite la ubicación mientras se usa la app.',
    },
    servicesOff: {
      badge: 'Solo tiempo',
      title: 'La ubicación está desactivada',
      message:
        'Tu carrera solo registra el tiempo y no es válida para estimaciones. Para ver distancia y ritmo, activa la ubicación en los ajustes del teléfono.',
    },
    approximate: {
      badge: 'Solo tiempo',
      title: 'La ubicación es aproximada',
      message:
        'No basta para medir una carrera, así que la tuya solo registra el tiempo y no es válida para estimaciones. Activa la ubicación exacta para Turnline.',
    },
    failed: {
      badge: 'Solo tiempo',
      title: 'El GPS no se ha iniciado',
      message:
        'Mientras tanto, tu carrera solo registra el tiempo y no es válida para estimaciones.',
    },
    searching: {
      badge: 'Buscando GPS',
      title: 'Buscando GPS',
      message: 'Es más rápido al aire libre, con el cielo a la vista.',
    },
    noFix: {
      badge: 'Sin GPS',
      title: 'Aún no hay señal GPS',
      message:
        'Sal al aire libre, lejos de edificios altos. Hasta que haya señal, solo se registra el tiempo.',
    },
    weak: {
      badge: 'GPS débil',
      title: 'La señal GPS es débil',
      message:
        'La distancia y el ritmo pueden desviarse. Una estimación necesita buena señal en casi toda la carrera.',
    },
    good: {
      badge: 'GPS bueno',
      title: 'La señal GPS es buena',
      message: 'El registro sigue con la pantalla bloqueada, y tu música no se detiene.',
    },
    lost: {
      badge: 'GPS perdido',
      title: 'Se ha perdido la señal GPS',
      message: 'El tiempo sigue contando. Cuando vuelva la señal, el hueco contará en línea recta.',
    },
  },
  openSettings: 'Abrir Ajustes',
  settingsFailed: {
    title: 'No se han abierto los ajustes',
    message: 'Abre los ajustes del teléfono y elige Turnline.',
  },
  allowLocation: 'Permitir ubicación',
  title: { open: 'Carrera libre', steady: 'Carrera continua', intervals: 'Series' },
  setup: {
    workout: 'Entrenamiento',
    openDescription: 'A tu ritmo, hasta que pares',
    planWithRecovery: '{{recovery}} de recuperación · total {{duration}}',
    autoStart: 'La cuenta atrás empieza en cuanto haya buena señal.',
    eligibility:
      'Seis minutos sin parar, con buen GPS, hacen que una carrera sea válida para estimaciones.',
    continue: 'Continuar',
    start: 'Empezar carrera',
    startAnyway: 'Empezar igualmente',
    startTimeOnly: 'Empezar solo con tiempo',
  },
  live: {
    countdown: 'Empieza en',
    time: 'Tiempo',
    paused: 'En pausa',
    pausedHint: 'El tiempo y la distancia no cuentan',
    steady: 'Tiempo restante',
    work: 'Serie · {{repeat}} de {{repeats}}',
    recovery: 'Recuperación · {{repeat}} de {{repeats}}',
    complete: 'Completado',
    completeHint: 'Sigue registrando hasta que pares',
    nextRecovery: 'Después: recuperación {{duration}}',
    nextWork: 'Después: serie {{duration}}',
    lastRepeat: 'Última serie',
    steadyHint: 'Mantén el ritmo hasta el final',
    pace: 'Ritmo',
    distance: 'Distancia',
    average: 'Media',
    target: 'Objetivo',
    nextTarget: 'Después',
    pause: 'Pausa',
    resume: 'Seguir',
    stop: 'Parar',
    stopTitle: '¿Parar esta carrera?',
    stopMessage: 'Se guardará en tu historial.',
    stopConfirm: 'Parar y guardar',
    soundFailedTitle: 'Los avisos de fase no suenan',
    soundFailedMessage: 'Tu carrera se sigue registrando. Guíate por la cuenta atrás en pantalla.',
  },
  verdict: { slower: 'Más lento', onPace: 'A ritmo', faster: 'Más rápido' },
  summary: {
    averagePace: '{{unit}} de media',
    metres: '{{value}}\u00A0m',
    timeOnly: 'Solo tiempo · sin distancia',
    workPace: 'ritmo de trabajo',
    targetPace: 'objetivo',
    quality: { good: 'GPS bueno', poor: 'GPS deficiente' },
    pace: 'Ritmo',
    chartLabel: 'Ritmo durante la carrera. El más rápido: {{fastest}}',
    chartTarget: 'Objetivo {{pace}}',
    chartWork: 'Trabajo',
    best: 'Mejores 6 minutos',
    splits: 'Parciales',
    intervals: 'Series',
    onPaceCount: '{{onPaceCount}} de {{repeatCount}} a ritmo',
    repeat: 'Serie {{repeat}}',
    split: 'Parcial {{split}}',
    phase: '{{distance}} en {{duration}}',
    recovery: 'recup. {{detail}}',
    afterWorkout: 'Tras el entrenamiento: {{detail}}',
    eligibleTitle: 'Válida para estimaciones',
    eligibleMessage: 'Has corrido seis minutos sin parar, con buen GPS.',
    ineligibleTitle: 'No válida para estimaciones',
    reason: {
      noGps: 'Solo se registró el tiempo, así que no hay un ritmo del que partir.',
      poorGps: 'El GPS fue débil o faltó durante demasiado tiempo para fiarse del ritmo.',
      tooShort: 'Una estimación necesita al menos seis minutos de carrera.',
      notContinuous:
        'Una estimación necesita seis minutos seguidos, sin pausas, recuperaciones ni cortes de señal GPS.',
      tooFast: 'Sus mejores seis minutos son demasiado rápidos para haberse hecho a pie.',
    },
    footnote:
      'Correr por una ruta normal es entrenamiento. No tiene los giros de la pista, así que nunca es un resultado de test.',
  },
};
