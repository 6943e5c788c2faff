import '@expo/metro-runtime';
import { startApp } from './src/start-app';

startApp();
