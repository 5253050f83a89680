// The app imports only the types. The content tests validate the bundled JSON with the schemas.
import * as z from 'zod';

const text = z.string().min(1);

const relatedLinkSchema = z.strictObject({
  kind: z.enum(['calculator', 'card', 'playbook', 'question', 'recipe']),
  id: text,
});
const relatedLinks = z.array(relatedLinkSchema);

export const questionSchema = z.strictObject({
  id: text,
  track: z.enum(['EI', 'SEC', 'DC', 'SP', 'COLLAB']),
  difficulty: z.enum(['foundation', 'intermediate', 'expert']),
  topic: text,
  stem: text.endsWith('?'),
  exhibit: text.nullable(),
  options: z.array(text).length(4),
  correctIndex: z.int().min(0).max(3),
  optionExplanations: z.array(text).length(4),
  explanation: text,
  sourceCitation: text,
  relatedLinks,
});

const placeholderSchema = z.strictObject({
  name: z.string().regex(/^[A-Z][A-Z0-9_]*$/),
  label: text,
  example: text,
  isSecret: z.boolean(),
});

export const recipeSchema = z.strictObject({
  id: text,
  category: text,
  title: text,
  platform: text,
  description: text,
  warning: text,
  snippet: text,
  verifyCommands: text,
  rollback: text,
  notes: text,
  tags: z.array(text).min(1),
  placeholders: z.array(placeholderSchema),
  sourceCitation: text,
  relatedLinks,
});

const stepFields = {
  id: text,
  title: text,
  prompt: text,
  command: text.nullable(),
  disruptionWarning: text.nullable(),
  relatedLinks,
};

const checkStepSchema = z.strictObject({
  ...stepFields,
  isConclusion: z.literal(false),
  lookFor: text,
  options: z.array(z.strictObject({ label: text, nextStepId: text })).min(2),
  conclusion: z.null(),
  outcome: z.null(),
  fix: z.null(),
  fixCommand: z.null(),
  verification: z.null(),
});

const conclusionStepSchema = z.strictObject({
  ...stepFields,
  isConclusion: z.literal(true),
  lookFor: z.null(),
  options: z.array(z.never()),
  conclusion: text,
  outcome: z.enum(['cause', 'unresolved', 'noFault']),
  fix: text,
  fixCommand: text.nullable(),
  verification: text,
});

export const playbookSchema = z.strictObject({
  id: text,
  title: text,
  summary: text,
  platform: text,
  startStepId: text,
  sourceCitation: text,
  steps: z.array(z.discriminatedUnion('isConclusion', [checkStepSchema, conclusionStepSchema])),
});

export const conceptCardSchema = z.strictObject({
  id: text,
  ordinal: z.int().min(1),
  area: text,
  title: text,
  previewText: text,
  body: text,
  tags: z.array(text).min(1),
  sourceCitation: text,
  relatedLinks,
});

export const tunnelProfileSchema = z.strictObject({
  id: z.enum(['GRE', 'IPSEC', 'DMVPN', 'VXLAN', 'PPPOE', 'MPLS']),
  label: text,
  overheadBytes: z.int().positive(),
});

export type RelatedLink = z.infer<typeof relatedLinkSchema>;
export type Question = z.infer<typeof questionSchema>;
export type Track = Question['track'];
export type Difficulty = Question['difficulty'];
export type Placeholder = z.infer<typeof placeholderSchema>;
export type Recipe = z.infer<typeof recipeSchema>;
export type CheckStep = z.infer<typeof checkStepSchema>;
export type ConclusionStep = z.infer<typeof conclusionStepSchema>;
export type Step = CheckStep | ConclusionStep;
export type Playbook = z.infer<typeof playbookSchema>;
export type ConceptCard = z.infer<typeof conceptCardSchema>;
export type TunnelProfile = z.infer<typeof tunnelProfileSchema>;
