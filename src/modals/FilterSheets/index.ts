export {FilterSheets} from './FilterSheets';
