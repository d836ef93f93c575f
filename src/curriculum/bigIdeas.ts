import { BIG_IDEA_IDS, type BigIdea, type BigIdeaId } from '../types/curriculum';
import { BIG_IDEA_LINES } from './speech/bigIdeaLines';

export function getBigIdea(id: BigIdeaId): BigIdea {
  const promptLineId = `bigIdea.${id}` as const;
  return {
    id,
    title: BIG_IDEA_LINES[promptLineId],
    promptLineId,
    order: BIG_IDEA_IDS.indexOf(id) + 1,
  };
}
