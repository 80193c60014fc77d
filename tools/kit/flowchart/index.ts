export {drawFlowchart, type FlowchartOptions} from './drawFlowchart';
export {drawFlowchartBlock, type FlowchartBlockType} from './blocks';
export type {FlowchartStatement} from './statements';
