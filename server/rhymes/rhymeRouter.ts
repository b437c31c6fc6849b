import { Router } from 'express';

import { rhymesQuerySchema, type RhymesResponse } from '../../common/api/rhymes';
import { findRhymes } from '../../common/rhymes/findRhymes';
import { parseInput } from '../http/parseInput';

export function createRhymeRouter(): Router {
  return Router().get('/', (request, response) => {
    const { word, lang } = parseInput(rhymesQuerySchema, request.query);
    response.json({ words: findRhymes(word, lang) } satisfies RhymesResponse);
  });
}
