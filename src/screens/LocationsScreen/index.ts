export {LocationsScreen} from './LocationsScreen';
