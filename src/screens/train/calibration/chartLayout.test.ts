import { layOutChart } from './chartLayout';

function layOutSpeeds(speedsKmh: number[]) {
  const points = speedsKmh.map((speedKmh) => ({ speedKmh, cadenceSpm: 170 }));
  return layOutChart(points, 248, 160);
}

describe('layOutChart', () => {
  it('spaces the markers by speed, slowest first', () => {
    expect(layOutSpeeds([12, 8, 9]).map((marker) => marker.x)).toEqual([24, 74, 224]);
  });

  it('draws equal cadences as a level line', () => {
    expect(layOutSpeeds([8, 12]).map((marker) => marker.y)).toEqual([130, 130]);
  });

  it('omits the inner labels that would overlap', () => {
    const markers = layOutSpeeds([8, 8.5, 12, 15.5, 16]);
    expect(markers.map((marker) => marker.hasLabel)).toEqual([true, false, true, false, true]);
  });
});
