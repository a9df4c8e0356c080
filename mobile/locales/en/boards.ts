export const boards = {
  newBoard: 'New board',
  newStage: 'New stage',
  addTo: 'Add a card to {{stage}}',
  firstSteps: 'First steps',
  firstStepsHint: 'Cards live in the stages of a board. Make your own, or begin with a starter board.',
  starter: 'Use a starter board',
  starterName: 'Jobs',
  starterStages: 'Prepare,On site,Handover',
  noBoards: 'No board has been shared with you yet',
  askAdmin: 'Ask your admin for access.',
} as const;
