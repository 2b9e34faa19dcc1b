export { PlaceDetailScreen as default } from '../../src/screens/placeDetail/PlaceDetailScreen';
