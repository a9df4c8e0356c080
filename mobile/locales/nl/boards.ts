import type { boards as english } from '../en/boards';
import type { Translated } from '../translated';

export const boards: Translated<typeof english> = {
  newBoard: 'Nieuw bord',
  newStage: 'Nieuwe fase',
  addTo: 'Kaart toevoegen aan {{stage}}',
  firstSteps: 'Eerste stappen',
  firstStepsHint: 'Kaarten staan in de fasen van een bord. Maak er zelf een, of begin met een startbord.',
  starter: 'Startbord gebruiken',
  starterName: 'Klussen',
  starterStages: 'Voorbereiden,Uitvoeren,Opleveren',
  noBoards: 'Er is nog geen bord met je gedeeld',
  askAdmin: 'Vraag je beheerder om toegang.',
};
