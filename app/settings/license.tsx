export { LicenseScreen as default } from '../../src/screens/about/LicenseScreen';
