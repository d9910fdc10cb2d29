export { ScanScreen } from './ScanScreen';
export { useOpenScan } from './useOpenScan';
