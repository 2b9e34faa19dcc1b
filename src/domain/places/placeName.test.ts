import { getPlaceName } from './placeName';

describe('getPlaceName', () => {
  it('leaves a name unchanged in Korean', () => {
    expect(getPlaceName('북평시장', 'ko')).toBe('북평시장');
  });

  it.each([
    ['삼화사', 'Samhwasa'],
    ['묵호항', 'Mukhohang'],
    ['북평시장', 'Bukpyeong Market'],
    ['망상 해수욕장', 'Mangsang Beach'],
    ['DMZ박물관(고성)', 'DMZ Museum (Goseong)'],
    ['Jungang Market', 'Jungang Market'],
  ])('writes "%s" as "%s" in English', (name, expectedName) => {
    expect(getPlaceName(name, 'en')).toBe(expectedName);
  });
});
