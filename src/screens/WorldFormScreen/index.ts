export {WorldFormScreen} from './WorldFormScreen';
