export { SavedPlacesScreen as default } from '../src/screens/savedPlaces/SavedPlacesScreen';
