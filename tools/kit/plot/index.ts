export {drawBarChart, type Bar, type BarChartOptions} from './drawBarChart';
export {drawPlot, type PlotMark} from './drawPlot';
export type {AxisOptions} from './axis';
export {createPlot, type Plot, type PlotOptions} from './plot';
