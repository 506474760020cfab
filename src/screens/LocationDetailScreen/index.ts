export {LocationDetailScreen} from './LocationDetailScreen';
