export { PosterScreen as default } from '../../../src/screens/poster/PosterScreen';
