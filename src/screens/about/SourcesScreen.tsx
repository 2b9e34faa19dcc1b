import { RowGroup, ScrollScreen, Touchable } from '../../components/ui';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useStrings } from '../../hooks/useStrings';
import { InfoRow } from './InfoRow';
import { PageIntro } from './PageIntro';

const SOURCES = [
  { id: 'tourism', icon: 'image-outline', url: 'https://api.visitkorea.or.kr' },
  { id: 'standardData', icon: 'storefront-outline', url: 'https://www.data.go.kr' },
  { id: 'roads', icon: 'trail-sign-outline', url: 'https://www.molit.go.kr' },
  { id: 'sun', icon: 'sunny-outline', url: 'https://astro.kasi.re.kr' },
  { id: 'coastline', icon: 'water-outline', url: 'https://www.openstreetmap.org/copyright' },
  { id: 'map', icon: 'map-outline', url: 'https://www.mapbox.com/about/maps' },
] as const;

export function SourcesScreen() {
  const { sources: strings, linkFailed } = useStrings().about;
  const { linking } = useServices();
  const openPage = useAsyncAction((url: string) => linking.openUrl(url), linkFailed);
  return (
    <ScrollScreen title={strings.title}>
      <PageIntro headline={strings.headline} body={strings.intro} />
      <RowGroup>
        {SOURCES.map(({ id, icon, url }) => {
          const { title, credit, body } = strings.items[id];
          return (
            <Touchable key={id} role="link" onPress={() => openPage.run(url)}>
              <InfoRow
                icon={icon}
                title={title}
                subtitle={credit}
                body={body}
                trailingIcon="open-outline"
              />
            </Touchable>
          );
        })}
      </RowGroup>
    </ScrollScreen>
  );
}
