import type { z } from 'zod';
import { createBoard, createStage, shareBoardView } from './admin/boards';
import { createRole } from './admin/roles';
import { bulkEditCards } from './cards/bulk';
import { createCard } from './cards/create';
import { duplicateCard } from './cards/duplicate';
import { changeCardLabels, changeCardResources, editCard } from './cards/edit';
import { deleteCard, restoreCard } from './cards/trash';
import { addChecklistItem, addChecklistItems } from './checklist/add';
import { editChecklistItem } from './checklist/edit';
import { deleteChecklistItem, restoreChecklistItem } from './checklist/trash';
import { createCollection } from './collections';
import * as comments from './comments';
import type { Command } from './define';
import { createCustomField, editCustomField } from './fields/definitions';
import { setFieldValue } from './fields/setValue';
import { createLabel } from './labels';
import * as plan from './plan';
import { editProfile } from './profile';
import { logTime } from './time';

/**
 * Every edit that exists. The server's routes, the OpenAPI document and the app's calls all come from here.
 * A name and its arguments are stored in phones' queues: changed arguments make a new command.
 */
export const commands = {
  createCard,
  editCard,
  changeCardResources,
  changeCardLabels,
  duplicateCard,
  deleteCard,
  restoreCard,
  bulkEditCards,
  createLabel,

  ...comments,
  logTime,

  addChecklistItem,
  addChecklistItems,
  editChecklistItem,
  deleteChecklistItem,
  restoreChecklistItem,

  createCustomField,
  editCustomField,
  setFieldValue,

  ...plan,

  createCollection,

  editProfile,
  createBoard,
  createStage,
  shareBoardView,
  createRole,
};

type Commands = typeof commands;
export type CommandName = keyof Commands;
export type ArgsOf<N extends CommandName> = z.output<ReturnType<Commands[N]['input']>>;
export type ResultOf<N extends CommandName> = Commands[N] extends Command<z.ZodObject, infer Result> ? Result : never;

export const COMMAND_NAMES = Object.keys(commands) as CommandName[];
