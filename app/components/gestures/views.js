export { DrawnMap } from '../map/DrawnMap';
export { Sheet } from '../ui/Sheet';
