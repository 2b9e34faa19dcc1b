import { parseDrives } from './driveInput';

const createLine = (overrides = {}) =>
  JSON.stringify({
    id: 'a',
    sunsetAt: '2026-10-13T10:30:00Z',
    places: [],
    batches: [],
    ...overrides,
  });

describe('parseDrives', () => {
  it('accepts a byte order mark, CRLF and blank lines', () => {
    const text = `\uFEFF${createLine()}\r\n\r\n${createLine({ id: 'b' })}\r\n`;
    expect(parseDrives(text).map(({ id }) => id)).toEqual(['a', 'b']);
  });

  it('reads a time with a UTC offset', () => {
    const [drive] = parseDrives(createLine({ sunsetAt: '2026-10-13T19:30:00+09:00' }));
    expect(drive.sunsetAt).toBe(Date.parse('2026-10-13T10:30:00Z'));
  });

  it('names the line that is not JSON', () => {
    expect(() => parseDrives(`${createLine()}\n\n{"id":`)).toThrow(/Line 3 .*JSON/);
  });

  it('names the field that is invalid', () => {
    const line = createLine({ batches: [{ receivedAt: 'noon', fixes: [] }] });
    expect(() => parseDrives(line)).toThrow('batches[0].receivedAt');
  });
});
