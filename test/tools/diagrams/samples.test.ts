import {findDrawingFaults} from '@tools/kit/checks/findDrawingFaults';
import * as flowcharts from './flowchartSamples';
import * as planes from './planeSamples';
import * as plots from './plotSamples';
import * as rasters from './rasterSamples';

test.each(Object.entries({...flowcharts, ...planes, ...plots, ...rasters}))(
  'the sample %s has no faults',
  (_name, drawing) => {
    expect(findDrawingFaults(drawing)).toEqual([]);
  },
);
