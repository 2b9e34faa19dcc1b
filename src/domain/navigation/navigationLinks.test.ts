import { getNavigationUrl, getWebNavigationUrl } from './navigationLinks';

const destination = { name: 'Pier', lat: 37.5, lng: 129.1 };
const applicationId = 'app.example';

describe('getNavigationUrl', () => {
  it.each([
    ['naver', 'ios', 'nmap://navigation?dlat=37.5&dlng=129.1&dname=Pier&appname=app.example'],
    ['kakao', 'ios', 'kakaomap://route?ep=37.5,129.1&by=car'],
    ['tmap', 'ios', 'tmap://route?rGoName=Pier&rGoX=129.1&rGoY=37.5'],
    ['tmap', 'android', 'tmap://route?goalname=Pier&goalx=129.1&goaly=37.5'],
    ['system', 'ios', 'https://maps.apple.com/?daddr=37.5,129.1&dirflg=d'],
    ['system', 'android', 'geo:37.5,129.1?q=37.5,129.1(Pier)'],
  ])('links to %s on %s', (app, platform, expectedUrl) => {
    expect(getNavigationUrl(app, destination, { platform, applicationId })).toBe(expectedUrl);
  });

  it('keeps a name with URL syntax in one parameter', () => {
    const name = '장터 (3, 8일) &dlat=0#';
    const url = getNavigationUrl(
      'naver',
      { ...destination, name },
      { platform: 'ios', applicationId },
    );
    expect(new URL(url).searchParams.get('dname')).toBe(name);
  });
});

it('getWebNavigationUrl removes the separators of its path from the name', () => {
  expect(getWebNavigationUrl({ ...destination, name: 'A,B/C' })).toBe(
    'https://map.kakao.com/link/to/A%20B%20C,37.5,129.1',
  );
});
