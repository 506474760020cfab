export {PortalPickerSheet} from './PortalPickerSheet';
