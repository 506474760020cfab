export {WorldsScreen} from './WorldsScreen';
