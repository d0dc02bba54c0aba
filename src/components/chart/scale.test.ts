import { createLinePath, createScale, createTickValues, findNearestPoint } from './scale';

describe('createScale', () => {
  it('maps a value onto a descending range', () => {
    expect(createScale([0, 10], [100, 0])(2)).toBe(80);
  });

  it('maps an empty domain to the middle of the range', () => {
    expect(createScale([5, 5], [0, 100])(5)).toBe(50);
  });
});

describe('createTickValues', () => {
  it('uses the smallest step that gives at most maxCount values', () => {
    expect(createTickValues([4.2, 8.6], [1, 2, 5], 4)).toEqual([4, 6, 8, 10]);
  });

  it('uses the largest step when every step gives too many values', () => {
    expect(createTickValues([0, 20], [1, 5], 3)).toEqual([0, 5, 10, 15, 20]);
  });
});

describe('createLinePath', () => {
  it('joins the points in order', () => {
    const points = [
      { x: 0, y: 1 },
      { x: 2.25, y: 3 },
    ];

    expect(createLinePath(points)).toBe('M0.0 1.0L2.3 3.0');
  });
});

describe('findNearestPoint', () => {
  const points = [
    { x: 10, y: 10 },
    { x: 14, y: 10 },
  ];

  it('returns the nearer of two points in reach', () => {
    expect(findNearestPoint(points, { x: 11, y: 12 }, 22)).toBe(points[0]);
  });

  it('returns null when no point is within maxDistance', () => {
    expect(findNearestPoint(points, { x: 50, y: 10 }, 22)).toBeNull();
  });
});
