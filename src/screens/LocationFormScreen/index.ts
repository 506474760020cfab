export {LocationFormScreen} from './LocationFormScreen';
