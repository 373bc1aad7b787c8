export { WeatherChip } from './components/WeatherChip';
