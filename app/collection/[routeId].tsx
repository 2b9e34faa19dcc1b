export { RouteProgressScreen as default } from '../../src/screens/collection/RouteProgressScreen';
