// The browser's types, which dev/ needs, hide React Native's wider FormData from the app's source.
interface FormData {
  append(name: string, file: Blob | { uri: string }): void;
}
