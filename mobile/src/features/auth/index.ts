export { AccountGate } from './components/AccountGate';
export { WelcomeScreen } from './screens/WelcomeScreen';
