export {PositionEditorSheet} from './PositionEditorSheet';
