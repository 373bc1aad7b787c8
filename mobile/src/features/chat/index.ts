export { AreaChatScreen } from './screens/AreaChatScreen';
