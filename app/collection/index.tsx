export { CollectionScreen as default } from '../../src/screens/collection/CollectionScreen';
