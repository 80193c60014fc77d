export type {Coordinates, Interval, Mark, MarkStyle} from './marks';
export {createPlane, drawPlane, type Plane, type PlaneOptions} from './plane';
