import { createNativeServices } from './src/createNativeServices';
import { startApp } from './src/startApp';

startApp(createNativeServices());
