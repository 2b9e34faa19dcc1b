import { findRoute, ROUTES } from './routeCatalogue';

describe('ROUTES', () => {
  it('holds 51 distinct routes in number order', () => {
    const numbers = ROUTES.map((route) => route.number);

    expect(numbers).toHaveLength(51);
    expect(numbers).toEqual([...new Set(numbers)].sort((first, second) => first - second));
  });

  it('names the two ends of each route differently in both languages', () => {
    expect(ROUTES.filter(({ start, end }) => start.ko === end.ko || start.en === end.en)).toEqual(
      [],
    );
  });

  it('leaves out route 12', () => {
    expect(ROUTES.map((route) => route.routeId)).not.toContain('12');
  });
});

describe('findRoute', () => {
  it('names the ends after the towns, not after the legal name', () => {
    expect(findRoute('7')).toMatchObject({
      name: { ko: '부산~온성선', en: 'Busan–Onseong' },
      start: { ko: '부산', en: 'Busan' },
      end: { ko: '고성', en: 'Goseong' },
    });
  });

  it.each([
    ['7', 'northSouth'],
    ['42', 'eastWest'],
    ['58', 'northSouth'],
  ])('gives route %s the axis %s', (routeId, expectedAxis) => {
    expect(findRoute(routeId).axis).toBe(expectedAxis);
  });

  it('knows route 12', () => {
    expect(findRoute('12').number).toBe(12);
  });

  it.each(['8', '07', 'constructor'])('returns undefined for routeId "%s"', (routeId) => {
    expect(findRoute(routeId)).toBeUndefined();
  });
});
