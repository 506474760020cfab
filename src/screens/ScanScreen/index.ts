export {ScanScreen} from './ScanScreen';
