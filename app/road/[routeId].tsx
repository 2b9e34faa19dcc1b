export { DirectionScreen as default } from '../../src/screens/direction/DirectionScreen';
