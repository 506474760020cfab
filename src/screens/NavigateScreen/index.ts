export {NavigateScreen} from './NavigateScreen';
