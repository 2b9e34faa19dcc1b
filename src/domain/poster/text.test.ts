import { layOutLabelText, layOutTitle } from './text';

describe('layOutTitle', () => {
  it('sets a short title in the largest type', () => {
    expect(layOutTitle('East coast')).toMatchObject({ fontSize: 48, lineCount: 1 });
  });

  it('narrows a two-line title, so that its last line is not a lone word', () => {
    expect(layOutTitle('Tuesday evening on Route 7').width).toBeLessThan(400);
  });

  it.each([
    ['Hangul syllables', '길', 0.87],
    ['emoji', '🌊', 1.25],
    ['capital letters', 'W', 0.97],
  ])('leaves room for 60 %s', (_, glyph, glyphWidthEm) => {
    const { fontSize, lineCount, width } = layOutTitle(glyph.repeat(60));
    const glyphsPerLine = Math.floor(width / (fontSize * glyphWidthEm));
    expect(glyphsPerLine * lineCount).toBeGreaterThanOrEqual(60);
  });
});

describe('layOutLabelText', () => {
  it('keeps a short name on one line', () => {
    expect(layOutLabelText('북평시장', 17).lineCount).toBe(1);
  });

  it('limits a long name to two lines', () => {
    expect(layOutLabelText('Yangyang Festival '.repeat(6), 17).lineCount).toBe(2);
  });
});
