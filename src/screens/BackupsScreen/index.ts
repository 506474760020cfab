export {BackupsScreen} from './BackupsScreen';
