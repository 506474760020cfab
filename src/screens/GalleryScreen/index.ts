export {GalleryScreen} from './GalleryScreen';
