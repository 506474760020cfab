export {ScreenshotViewer} from './ScreenshotViewer';
