import workerpool from 'workerpool';
import {compileParts} from './compileParts';

workerpool.worker({compileParts});
