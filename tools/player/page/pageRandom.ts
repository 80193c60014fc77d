import {createRandom} from '@tools/cases/random';

export const pageRandom = createRandom(Date.now());
