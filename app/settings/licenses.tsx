export { LicenseListScreen as default } from '../../src/screens/about/LicenseListScreen';
