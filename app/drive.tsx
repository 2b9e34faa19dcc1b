export { DrivingScreen as default } from '../src/screens/driving/DrivingScreen';
