export { YourDataScreen } from './screens/YourDataScreen';
