import { serverForFile } from '@cards/server/testing/server';
import { test } from 'vitest';
import { simulate } from './simulation';

const first = Number(process.env.FIRST_SEED ?? 1);
const seeds = Array.from({ length: Number(process.env.SEEDS ?? 12) }, (_, index) => first + index);
const server = serverForFile();

test.each(seeds)('three devices on a bad link converge, seed %i', (seed) => simulate(server, seed));
