import {
  createCalibrationFlow,
  getMeasuredPoints,
  reduceCalibrationFlow,
  type CalibrationEvent,
} from './calibrationFlow';

const START: CalibrationEvent = { type: 'start', time: { monotonicMs: 0, wallMs: 0 } };

function createTick(monotonicMs: number, wallMs = monotonicMs): CalibrationEvent {
  return { type: 'tick', time: { monotonicMs, wallMs } };
}

function createStageEvents(cadenceSpm: number): CalibrationEvent[] {
  return [
    START,
    createTick(20_000),
    createTick(50_000),
    { type: 'sensorRead', cadenceSpm },
    { type: 'confirm', cadenceSpm },
  ];
}

function runFlow(speedsKmh: number[], events: CalibrationEvent[]) {
  return events.reduce(reduceCalibrationFlow, createCalibrationFlow(speedsKmh));
}

const TWO_STAGES = [...createStageEvents(160), ...createStageEvents(172)];

describe('a calibration stage', () => {
  it.each([
    ['leadIn', [19_999]],
    ['counting', [20_000]],
    ['counting', [20_000, 49_999]],
    ['reading', [20_000, 50_000]],
  ])('is in %s after ticks at %j ms', (expectedType, timesMs) => {
    const ticks = timesMs.map((timeMs) => createTick(timeMs));
    expect(runFlow([9, 12], [START, ...ticks]).phase.type).toBe(expectedType);
  });

  it.each([
    ['the start sound is late', [createTick(21_000)]],
    ['the end sound is late', [createTick(20_000), createTick(51_000)]],
    ['the device slept', [createTick(20_000), createTick(25_000, 40_000)]],
  ])('is interrupted when %s', (_cause, ticks) => {
    const { phase } = runFlow([9, 12], [START, ...ticks]);
    expect(phase).toEqual({ type: 'ready', wasInterrupted: true });
  });

  it('ignores a sensor result that arrives after the stage was restarted', () => {
    const flow = runFlow(
      [9, 12],
      [
        ...createStageEvents(160).slice(0, 3),
        { type: 'redo', stageIndex: 0 },
        { type: 'sensorRead', cadenceSpm: 160 },
      ],
    );
    expect(flow.phase.type).toBe('ready');
  });

  it('gives one point for a double confirmation', () => {
    const flow = runFlow(
      [9, 12],
      [...createStageEvents(160), { type: 'confirm', cadenceSpm: 160 }],
    );
    expect(getMeasuredPoints(flow)).toHaveLength(1);
  });
});

describe('a calibration flow', () => {
  it('measures the slowest speed first', () => {
    expect(getMeasuredPoints(runFlow([12, 9], TWO_STAGES))).toEqual([
      { speedKmh: 9, cadenceSpm: 160 },
      { speedKmh: 12, cadenceSpm: 172 },
    ]);
  });

  it('shows the result after the last stage', () => {
    expect(runFlow([9, 12], TWO_STAGES).phase.type).toBe('result');
  });

  it('replaces only the stage that was redone', () => {
    const flow = runFlow(
      [9, 12],
      [...TWO_STAGES, { type: 'redo', stageIndex: 0 }, ...createStageEvents(164)],
    );
    expect(getMeasuredPoints(flow).map((point) => point.cadenceSpm)).toEqual([164, 172]);
  });

  it('keeps the earlier cadence when a redo is abandoned', () => {
    const flow = runFlow(
      [9, 12],
      [...TWO_STAGES, { type: 'redo', stageIndex: 0 }, { type: 'finish' }],
    );
    expect(getMeasuredPoints(flow).map((point) => point.cadenceSpm)).toEqual([160, 172]);
  });

  it('drops the remaining speeds when finished early', () => {
    const flow = runFlow([9, 12, 15], [...TWO_STAGES, { type: 'finish' }]);
    expect(flow.stages.map((stage) => stage.speedKmh)).toEqual([9, 12]);
  });

  it('cannot finish with one measured speed', () => {
    const flow = runFlow([9, 12], [...createStageEvents(160), { type: 'finish' }]);
    expect(flow.phase.type).toBe('ready');
  });
});
