import type { Strings } from '../en';

export const about: Strings['about'] = {
  title: '길목 소개',
  appName: '길목',
  version: (version) => `버전 ${version}`,
  headline: '가는 길에 *만나는 곳*',
  story:
    '51개 국도 중 하나를 골라 목적지 없이 떠나 보세요. 오늘만 서는 장, 곧 지는 해, 이번 주에 끝나는 축제를 길목에서 알려 드려요.',
  safety: '운전 중에는 앞만 봐 주세요. 화면은 음성 안내나 동승자에게 맡겨 주세요.',
  linkFailed: '페이지를 열지 못했어요.',
  sources: {
    title: '데이터 출처',
    headline: '*열린 데이터*로 만들었어요',
    intro: '운영 시간과 날짜는 제공 기관의 정보이며, 예고 없이 바뀔 수 있어요.',
    items: {
      tourism: {
        title: '장소와 사진',
        credit: '한국관광공사',
        body: '관광지, 시장, 축제, 운영 시간과 함께 찾는 곳은 TourAPI에서 받아요. 사진은 공공누리 제1유형과 제3유형에 따라 이용해요.',
      },
      standardData: {
        title: '장날과 축제',
        credit: '공공데이터포털',
        body: '전국전통시장표준데이터와 전국문화축제표준데이터를 이용해요.',
      },
      roads: {
        title: '국도',
        credit: '국토교통부',
        body: '일반국도 도로중심선을 간추려 앱에 담았어요.',
      },
      sun: {
        title: '일몰 시각',
        credit: '한국천문연구원',
        body: '연결되지 않을 때는 휴대폰에서 직접 계산해요.',
      },
      coastline: {
        title: '해안선',
        credit: '© OpenStreetMap 기여자',
        body: 'Open Database License(ODbL) 1.0에 따라 이용해요.',
      },
      map: {
        title: '배경 지도',
        credit: '© Mapbox © OpenStreetMap',
        body: '국도 아래에 보이는 물길, 다른 도로와 지명이에요.',
      },
    },
  },
  privacy: {
    title: '개인정보 보호',
    headline: '여행은 *내 휴대폰에만*',
    intro: '길목에는 서버가 없어요. 정확한 위치와 달린 길을 어디에도 보내지 않아요.',
    noAds: '광고 없이',
    noAnalytics: '이용 분석 없이',
    recipientsTitle: '누가 무엇을 알 수 있나요',
    recipientsNote: '여느 웹사이트처럼, 온라인 서비스는 IP 주소와 접속 시각도 알 수 있어요.',
    recipients: {
      publicData: {
        title: '공공데이터포털',
        subtitle: 'apis.data.go.kr · api.data.go.kr',
        body: '지금 있거나 향하고 있는 약 10\u00a0km 크기의 구역을 알 수 있어요. 길목은 시도와 시군구의 장소 목록, 구역 안 장소들의 운영 시간, 구역 중심의 일몰 시각을 요청해요. 요청에는 앱 이름과 운영체제 종류만 담기고, 누구인지는 담기지 않아요.',
      },
      photos: {
        title: '한국관광공사',
        subtitle: 'tong.visitkorea.or.kr',
        body: '사진을 보내 줘요. 사진은 구역 단위로 한꺼번에 받고, 휴대폰에 없는 사진만 볼 때 받아요.',
      },
      map: {
        title: 'Mapbox',
        subtitle: 'api.mapbox.com · events.mapbox.com',
        body: '화면에 보이는 지도 조각을 알 수 있어요. 조각 하나는 너비가 약 30\u00a0km 이상이에요. 위치 수집(텔레메트리)은 꺼 두었어요. 다만 월간 이용자 수를 세려고 설치 식별자, 휴대폰 기종, 운영체제·앱·지도 버전은 전송해요.',
      },
      navigation: {
        title: '내비게이션 앱',
        subtitle: '장소를 그 앱으로 열 때만',
        body: '그 장소의 이름과 좌표를 받아요. 열리는 앱이 없으면 카카오맵 웹사이트가 대신 받아요.',
      },
      system: {
        title: '휴대폰의 기본 서비스',
        subtitle: '위치 서비스와 음성 합성',
        body: '휴대폰의 개인정보 설정에 따라 위치를 알려 주고 안내 문장을 읽어 줘요. 일부 음성은 온라인으로 동작해요.',
      },
    },
    storageTitle: '이 휴대폰에서는',
    storage: {
      stored: {
        title: '저장하는 것',
        body: '여행과 달린 길, 메모, 표지, 포스터, 저장한 곳, 수집한 국도, 설정, 받아 둔 장소 정보와 사진이에요. 클라우드에는 백업하지 않아요.',
      },
      location: {
        title: '위치를 쓰는 때',
        body: '앱이 열려 있을 때 써요. 백그라운드에서는 여행 중에만 써요.',
      },
      erase: {
        title: '지우는 방법',
        body: '기록 화면에서 하나씩 삭제하거나, 설정에서 ‘모든 데이터 지우기’를 눌러 주세요. 내보낸 포스터는 사진 앱에 남아요.',
      },
    },
  },
  licenses: {
    title: '오픈소스 라이선스',
    intro: (count) => `길목은 ${count}개의 오픈소스로 만들었어요. 고맙습니다.`,
  },
};
